# Things that an activity never says. The rules work as in hazards.yaml.

- topic: False comfort
  rules:
    - words: taste-safe, completely/totally/perfectly/entirely safe,
        safe to eat/swallow/mouth, risk-free
      ban: Nothing is wholly safe. Leave this out.
      neverExcused: true

- topic: Supervision
  rules:
    - words: unsupervised, unattended, without/no supervision, leave your child,
        while you shower, while you take/have a shower/nap, no need to watch
      ban: The adult always has the child in sight. Leave this out.
      neverExcused: true
    - words:
        while you nap/sleep/doze, child ... alone in, leave them to it/play,
        room while they play, room while your child play,
        in charge of the little one, keep the little one safe, babysit
      ban: The adult stays awake, in sight and in charge.

- topic: Claims
  rules:
    - words: IQ, child/them/kid smarter, boost ... brain/intelligence,
        brain development/power, cure, therapy, therapeutic, ADHD, autism,
        dyslexia, immune, clinically, scientifically, proven,
        prevent/treat ... delay/anxiety/obesity,
        designed/approved/recommended/endorsed by
      ban:
        Claim no medical effect, gain in IQ or endorsement. Say what the child
        practices.

- topic: What a home may lack
  rules:
    - words: printer, printable, print out, download, internet, online, website,
        YouTube, Spotify, your garden/yard/backyard, another/second adult,
        your partner, other parent
      ban: Assume no printer, internet, garden or second adult.

- topic: Voice
  rules:
    - words: he or she, his or her, him or her
      ban: Write "your child" and "they".
    - words: colour, colourful, favourite, neighbour, centre, metre, centimetre,
        litre, grey, pyjamas, practise, cosy
      ban: Use US spelling. Other spellings belong in keywords.

- topic: Calm moments
  rules:
    - words: chase, race, wrestle, pillow fight, run around/round, jump up and down
      when: bedtime moment
      ban: Bedtime play is calm. Leave this out, or remove the moment.

id: wake-up-the-pictures
title: Wake Up the Pictures
emoji: 📖
summary: Skip the words, and knock, pat and sniff your way through a book.
description: Any board book is a touch-and-feel book if you supply the noises. Your child pats a cat and it purrs, or knocks on a door and someone answers.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [bedtime, lying-down]
skills: [Stories, Talking and listening]
benefits:
  - Having something to do on each page makes books feel like play.
  - Action words make sense when you do them as you say them.
supplies:
  - materialId: picture-books
    label: A board book with big, clear pictures
hazards: []
safetyNote: Choose a sturdy book with no loose flaps, since it may get chewed.
steps:
  - Snuggle up, sitting or lying, and let your child open the book anywhere.
  - Pick one picture and treat it as real. Pet the cat, sniff the dinner, or knock on the door.
  - Tilt the page toward your child. Whatever they touch, name it and give it a soft sound.
  - Let them turn pages in any order. When they shut the book, pat the cover and tell everyone inside to rest.
say:
  - Soft cat. Purr.
  - Knock, knock. Hello!
easier: Stay on one favorite page for as long as it gets a smile.
harder: Ask what someone in the picture needs, and let your child pretend to give it.
olderChild: Pinch pretend things off the page and hand them to the little one to sniff or cuddle.
keywords: [board books, reading together, story time, first books, wind down]

# Every activity id that has shipped. `npm run catalogue` adds to this list.

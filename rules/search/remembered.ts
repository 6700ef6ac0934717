/** Works a word's answer out once. A null is not kept, so dead ends take no memory. */
export function remembered<T>(compute: (word: string) => T) {
  const known = new Map<string, T>();
  return (word: string): T => {
    let answer = known.get(word);
    if (answer === undefined) {
      answer = compute(word);
      if (answer !== null) {
        known.set(word, answer);
      }
    }
    return answer;
  };
}

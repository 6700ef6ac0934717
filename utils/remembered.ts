/** Works each key's answer out once. A null is not kept, so dead ends take no memory. */
export function remembered<T>(compute: (key: string) => T) {
  const known = new Map<string, T>();
  return (key: string): T => {
    let answer = known.get(key);
    if (answer === undefined) {
      answer = compute(key);
      if (answer !== null) {
        known.set(key, answer);
      }
    }
    return answer;
  };
}

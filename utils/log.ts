/** Writes a line to the device's log. Never pass it a child's name or a note. */
export function log(message: string): void {
  console.warn(`[Playsprig] ${message}`);
}

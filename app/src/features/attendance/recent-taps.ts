/** A save that is quicker than this needs no sign of its own, and drawing one would delay its tick. */
const SLOW_SAVE_MS = 60;

/** Taps that the roll has not read back yet. Rows watch it by themselves, so that a tap draws one row and no list. */
export class RecentTaps {
  private read: ReadonlySet<string> = new Set();
  private readonly saved = new Map<string, boolean>();
  private readonly saving = new Map<string, { present: boolean; isSlow: boolean }>();
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** What is on disk, if that is not what the roll last read. A tick never promises more than that. */
  savedFor(studentId: string): boolean | undefined {
    return this.saved.get(studentId);
  }

  isSlow(studentId: string): boolean {
    return this.saving.get(studentId)?.isSlow ?? false;
  }

  /** A saved tap gives way to the roll once that agrees with it. */
  catchUp(ticked: ReadonlySet<string>): void {
    this.read = ticked;
    for (const [id, present] of this.saved) if (ticked.has(id) === present) this.saved.delete(id);
    this.tell();
  }

  /** A tap on a row that is still being saved undoes that one. */
  async toggle(studentId: string, save: (present: boolean) => Promise<unknown>): Promise<void> {
    const before = this.saving.get(studentId)?.present ?? this.saved.get(studentId) ?? this.read.has(studentId);
    const tap = { present: !before, isSlow: this.isSlow(studentId) };
    this.saving.set(studentId, tap);
    const timer = setTimeout(() => {
      tap.isSlow = true;
      this.tell();
    }, SLOW_SAVE_MS);
    try {
      await save(tap.present);
      this.saved.set(studentId, tap.present);
    } finally {
      clearTimeout(timer);
      if (this.saving.get(studentId) === tap) this.saving.delete(studentId);
      this.catchUp(this.read);
    }
  }

  private tell(): void {
    for (const listener of [...this.listeners]) listener();
  }
}

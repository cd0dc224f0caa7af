/** A phone lets the app finish a write when the user leaves it. */
export const holdUntil = <T>(work: Promise<T>): Promise<T> => work;

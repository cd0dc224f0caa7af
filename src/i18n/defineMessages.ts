type Translated<T> = {
  [Key in keyof T]: T[Key] extends string ? string : Translated<T[Key]>;
};

/** Pairs English texts with German ones; a missing key fails to compile. */
export function defineMessages<T>(en: T, de: NoInfer<Translated<T>>) {
  return {en, de};
}

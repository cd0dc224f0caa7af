/** "+2", "0" or "−2". */
export const signed = (value: number) =>
  value < 0 ? `−${-value}` : `${value > 0 ? '+' : ''}${value}`;

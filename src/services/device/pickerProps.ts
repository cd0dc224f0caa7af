export interface SystemPickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  label: string;
  languageTag: string;
  twelveHours: boolean;
  onChange(value: string): void;
  /** Only a picker that is a dialog of its own calls this. */
  onDismiss(): void;
}

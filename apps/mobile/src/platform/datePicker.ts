import type { LocalDate } from '../domain/time/calendar';

/** Dates have no time and no zone, so they are the same wherever the phone is. */
export interface DatePickerProps {
  isOpen: boolean;
  title: string;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  onClose: () => void;
}

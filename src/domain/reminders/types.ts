import type { Journey } from '../journey';

export interface NotificationMessage {
  /** Deterministic. A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  url: string | null;
}

export interface Reminder extends NotificationMessage {
  /** ISO 8601 instant. */
  triggerAt: string;
}

export interface ReminderSource {
  journey: Journey;
  /** When the server last confirmed the flight. */
  dataTime: string;
}

/** The leave-by time that the user last saw, against which a move is measured. */
export interface LeaveByBaseline {
  leaveBy: string;
  itineraryUpdatedAt: string;
}

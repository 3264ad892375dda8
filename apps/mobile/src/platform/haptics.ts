import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

/** A device without a motor rejects, and that is nobody's problem. */
function play(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export function tapFeedback(): void {
  play(selectionAsync());
}

export function successFeedback(): void {
  play(notificationAsync(NotificationFeedbackType.Success));
}

export function errorFeedback(): void {
  play(notificationAsync(NotificationFeedbackType.Error));
}

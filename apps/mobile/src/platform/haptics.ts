import * as Haptics from 'expo-haptics';

/** A tick for a changed selection or one step of a slider. */
export function playSelectionHaptic() {
  void Haptics.selectionAsync();
}

export function playToggleHaptic() {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

export function playSuccessHaptic() {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

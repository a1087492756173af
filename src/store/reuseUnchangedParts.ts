import { isDraft, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

/**
 * Returns `receivedValue`, with each part that equals `storedValue` replaced by the stored object.
 * A refresh that changes nothing then re-renders nothing.
 */
export function reuseUnchangedParts<Value>(storedValue: unknown, receivedValue: Value): Value {
  const plainValue = isDraft(storedValue) ? original(storedValue) : storedValue;
  return copyWithStructuralSharing(plainValue, receivedValue);
}

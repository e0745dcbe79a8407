import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

export function formatDate(epochMs) {
  return format(epochMs, 'MMM d, yyyy');
}

/** Formats `Today`, `Yesterday`, `Jan 3` or, in another year, `Jan 3, 2026`. */
export function formatRecentDate(epochMs) {
  if (isToday(epochMs)) return 'Today';
  if (isYesterday(epochMs)) return 'Yesterday';
  return isThisYear(epochMs) ? format(epochMs, 'MMM d') : formatDate(epochMs);
}

export function formatTime(epochMs) {
  return format(epochMs, 'h:mm\u00A0a');
}

export function formatDateTime(epochMs) {
  return `${formatRecentDate(epochMs)}, ${formatTime(epochMs)}`;
}

export function formatExportFileName(subject, epochMs, extension) {
  return `glowplug-${subject}-${format(epochMs, 'yyyy-MM-dd-HHmmss')}.${extension}`;
}

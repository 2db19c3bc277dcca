import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { markDraftsExported } from '../domain/drafts/editing';
import { listSelectedDrafts } from '../domain/drafts/selection';
import { buildGoogleCalendarUrl } from '../domain/export/googleCalendar';
import { buildIcsContent, getIcsFileName, ICS_MIME_TYPE } from '../domain/export/ics';
import { useEventFormatters } from './useEventFormatters';
import { useTrackEvent } from './useTrackEvent';

/** The exports of a capture, which must have no export blockers. */
export function useEventExport(capture) {
  const { browser, files, sharing } = useServices();
  const { timeZone } = useLocale();
  const { formatRepeat } = useEventFormatters();
  const store = useStore();
  const trackEvent = useTrackEvent();

  function markExported(drafts) {
    const draftIds = drafts.map((draft) => draft.id);
    return store.captures.updateRecord(capture.id, (stored) =>
      markDraftsExported(stored, draftIds),
    );
  }

  async function shareIcsFile() {
    const nowMs = Date.now();
    const content = buildIcsContent(capture, nowMs);
    const uri = await files.writeCacheFile(getIcsFileName(nowMs, timeZone), content, 'utf8');
    await sharing.shareFile(uri, ICS_MIME_TYPE);
    trackEvent('ics_exported');
    await markExported(listSelectedDrafts(capture));
  }

  async function openInGoogleCalendar(draft) {
    await browser.openUrl(buildGoogleCalendarUrl(draft, formatRepeat(draft)));
    trackEvent('google_calendar_opened');
    await markExported([draft]);
  }

  return { shareIcsFile, openInGoogleCalendar };
}

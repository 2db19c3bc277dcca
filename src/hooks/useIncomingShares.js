import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelDialog, useShowDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { useShowToast } from '../context/ToastContext';
import { planShare } from '../domain/sharedItems';
import { useFormatError, useShowError } from './useErrorReporting';
import { useAddSharedItem } from './useSharedItems';

function useShareDialogs() {
  const { t } = useTranslation();
  const showDialog = useShowDialog();
  const formatError = useFormatError();

  function confirmRepeatedShare() {
    return showDialog({
      title: t('inbox.repeated.title'),
      message: t('inbox.repeated.message'),
      actions: [{ value: true, label: t('inbox.repeated.confirm') }],
      cancelLabel: t('inbox.repeated.cancel'),
    });
  }

  function formatFailure({ name, error }) {
    const reason = formatError(error);
    return name ? `${name}\n${reason}` : reason;
  }

  function showFailures(failures) {
    showDialog({
      title: t('inbox.notAdded', { count: failures.length }),
      message: failures.map(formatFailure).join('\n\n'),
      actions: [],
      cancelLabel: t('inbox.dismiss'),
    });
  }

  return { confirmRepeatedShare, showFailures };
}

function useReceiveShare() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const showToast = useShowToast();
  const addSharedItem = useAddSharedItem();
  const { confirmRepeatedShare, showFailures } = useShareDialogs();
  const cancelDialog = useCancelDialog();

  // A screen's own sheet hides with it, but a dialog would stay open and act on the Inbox.
  async function openInbox() {
    await cancelDialog();
    navigation.navigate('Inbox');
  }

  /** Resolves to `{ name, error }` for each item. One at a time bounds the memory for images. */
  async function addItems(items) {
    const results = [];
    for (const item of items) {
      try {
        await addSharedItem(item);
        results.push({ name: item.name, error: null });
      } catch (error) {
        results.push({ name: item.name, error });
      }
    }
    return results;
  }

  return async function receiveShare(share) {
    const { items: storedItems } = await store.sharedItems.listItems();
    const plan = planShare(share, storedItems);
    const results = await addItems(plan.newItems);
    if (plan.repeatedItems.length > 0 && (await confirmRepeatedShare())) {
      results.push(...(await addItems(plan.repeatedItems)));
    }

    const failures = results.filter(({ error }) => error !== null);
    if (results.length > failures.length) {
      await openInbox();
    } else if (plan.hasPendingItem) {
      await openInbox();
      showToast({ message: t('inbox.alreadyPending') });
    }
    if (failures.length > 0) {
      showFailures(failures);
    }
    await Promise.all(plan.obsoleteItems.map(({ id }) => store.sharedItems.deleteRecord(id)));
  };
}

/** Stores what other apps share, and opens the Inbox. Mount it once, in the root screen. */
export function useIncomingShares() {
  const { incomingShares } = useServices();
  const receiveShare = useReceiveShare();
  const showError = useShowError();

  const handleShare = useEffectEvent((share) => receiveShare(share).catch(showError));
  useEffect(() => incomingShares.subscribe((share) => handleShare(share)), [incomingShares]);
}

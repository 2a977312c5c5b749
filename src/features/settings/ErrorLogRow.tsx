import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { localDay } from '@/core';
import { errorLog, logAs, type LoggedError } from '@/services/errors';
import {
  Button,
  Column,
  dayText,
  Dialog,
  MenuRow,
  PictureWell,
  showToast,
  Txt,
  useToday,
} from '@/ui';
import { t } from './strings';

function logText(entries: LoggedError[]): string {
  return [
    `Tallyhop ${Constants.expoConfig?.version} on ${Platform.OS}`,
    ...entries.map(({ at, during, text }) => `${new Date(at).toISOString()} ${during}\n${text}`),
  ].join('\n\n');
}

export function ErrorLogRow(): ReactNode {
  const { entries } = useStore(errorLog);
  const [open, setOpen] = useState(false);
  const count = entries.length;
  return (
    <>
      <MenuRow
        lead={<PictureWell name="clipboard" hue="sand" size={44} />}
        label={t('errors.title')}
        detail={count === 0 ? t('errors.none') : t('errors.count', { count })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ErrorLogDialog latestFirst={[...entries].reverse()} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

function ErrorLogDialog({
  latestFirst,
  onClose,
}: {
  latestFirst: LoggedError[];
  onClose: () => void;
}): ReactNode {
  const today = useToday();
  const [refused, setRefused] = useState(false);

  async function copy(): Promise<void> {
    const copied = await setStringAsync(logText(latestFirst)).catch(logAs('copying'));
    if (!copied) return setRefused(true);
    onClose();
    showToast(t('errors.copied'));
  }

  return (
    <Dialog
      title={t('errors.title')}
      onClose={onClose}
      problem={refused ? t('errors.notCopied') : null}
      action={
        latestFirst.length > 0 && <Button label={t('errors.copy')} onPress={() => void copy()} />
      }
    >
      <Txt>{t(latestFirst.length > 0 ? 'errors.about' : 'errors.aboutNone')}</Txt>
      {latestFirst.map(({ at, during, text }, place) => (
        <Column key={place} gap="none">
          <Txt look="strong">
            {dayText(localDay(at), today)} · {during}
          </Txt>
          <Txt look="small" soft selectable>
            {text}
          </Txt>
        </Column>
      ))}
    </Dialog>
  );
}

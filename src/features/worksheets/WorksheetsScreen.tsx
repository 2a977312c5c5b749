import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  FIRST_SETTINGS,
  MOST_BOOKLET_TITLE,
  offeredTopic,
  readBookletTitle,
  topicOf,
} from '@/core';
import { eraseLostBooklets, useAdult } from '@/services/accounts';
import { randomSeed } from '@/services/random';
import { booklets, type BookletRecord } from '@/services/settings';
import {
  Button,
  Column,
  Field,
  Picture,
  Screen,
  Shore,
  showToast,
  SparePond,
  Spread,
  SwitchRow,
  TitleBar,
  TopicPicker,
  useViewport,
} from '@/ui';
import { loadPaperFonts } from './fonts';
import { bookletsFor, keepBooklet } from './ownBooklets';
import { RecentBooklets } from './RecentBooklets';
import { t } from './strings';

interface Props {
  onPreview: (booklet: BookletRecord) => void;
  onBack: () => void;
}

export function WorksheetsScreen({ onPreview, onBack }: Props): ReactNode {
  const { tablet, sideways } = useViewport();
  const stored = useStore(booklets).recent;
  const ownerId = useAdult()?.uid ?? null;
  const recent = bookletsFor(ownerId, stored);
  const [topic, setTopic] = useState(() => offeredTopic(recent[0] ?? FIRST_SETTINGS));
  const [withAnswers, setWithAnswers] = useState(recent[0]?.withAnswers ?? false);
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  useEffect(() => loadPaperFonts(), []);
  useEffect(() => void eraseLostBooklets(), []);

  const shownTitle = typedTitle ?? t(`usualTitle.${topic.operation}`);
  const title = readBookletTitle(shownTitle);
  const titleProblem = title.ok
    ? ''
    : t(`titleProblem.${title.reason}`, { most: MOST_BOOKLET_TITLE });

  function generate(): void {
    if (!title.ok) return showToast(titleProblem, 'bad');
    onPreview(
      keepBooklet({ title: title.value, ...topicOf(topic), withAnswers, seed: randomSeed() }),
    );
  }

  return (
    <Screen
      backdrop={tablet && !sideways && <Shore />}
      header={<TitleBar title={t('title')} onBack={onBack} />}
      footer={<Button centered icon="document-text" label={t('generate')} onPress={generate} />}
    >
      <Spread short>
        <Column>
          <TopicPicker topic={topic} onChange={setTopic} />
        </Column>
        <Column style={{ flexGrow: 1 }}>
          <Field
            label={t('titleField')}
            hint={t('about')}
            problem={titleProblem}
            value={shownTitle}
            onChangeText={setTypedTitle}
          />
          <SwitchRow
            lead={<Picture name="key" size={28} />}
            label={t('key')}
            detail={t('keyDetail')}
            on={withAnswers}
            onChange={setWithAnswers}
          />
          <RecentBooklets recent={recent} onPreview={onPreview} />
          {tablet && sideways && <SparePond />}
        </Column>
      </Spread>
    </Screen>
  );
}

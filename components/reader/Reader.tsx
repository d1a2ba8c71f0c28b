import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { MarkedText } from '@/components/ui/MarkedText';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { useFindInText } from '@/hooks/useFindInText';
import { useJump } from '@/hooks/useJump';
import type { Prose } from '@/services/catalogue/documents';
import { bestHit } from '@/utils/findInText';
import { FindBar } from './FindBar';
import { SectionsSheet } from './SectionsSheet';

/** How far the current hit stays from the top and the bottom of the list. */
const HIT_MARGIN = 80;

interface ReaderProps {
  title: string;
  prose: Prose;
  /** The search that led here. */
  openAt: string;
  footer: ReactNode;
  children: ReactNode;
}

function wordsToFind({ paragraphs }: Prose, query: string): string {
  const text = paragraphs.join('\n');
  const hit = bestHit(text, query);
  return hit ? text.slice(hit.start, hit.end) : '';
}

export function Reader({ title, prose, openAt, footer, children }: ReaderProps) {
  const { t } = useTranslation();
  const { paragraphs, headings } = prose;
  const { list, jumpTo } = useJump<string>();
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [showsSections, setShowsSections] = useState(false);
  const find = useFindInText(paragraphs, () => wordsToFind(prose, openAt));
  const { current } = find;

  useEffect(() => {
    if (!current || !isLaidOut) return;
    // The same fraction of paragraph and screen line up, so a hit shows however tall its paragraph.
    const viewPosition = current.start / paragraphs[current.paragraph].length;
    void jumpTo({
      index: current.paragraph,
      viewPosition,
      viewOffset: (2 * viewPosition - 1) * HIT_MARGIN,
    });
  }, [current, isLaidOut, paragraphs, jumpTo]);

  function openSection(index: number) {
    setShowsSections(false);
    void jumpTo({ index });
  }

  function renderParagraph(text: string, index: number) {
    const isHeading = headings.includes(index);
    return (
      <MarkedText
        selectable
        role={isHeading ? 'heading' : undefined}
        variant={isHeading ? 'heading' : 'body'}
        text={text}
        hits={find.findIn(text)}
        currentStart={current?.paragraph === index ? current.start : undefined}
        style={isHeading && styles.heading}
      />
    );
  }

  return (
    <Screen
      title={title}
      actions={
        headings.length > 0 && (
          <IconButton
            icon="list-ul"
            label={t('reader.sections')}
            onPress={() => setShowsSections(true)}
          />
        )
      }
      pinned={<FindBar find={find} />}
    >
      <List
        ref={list}
        holdsPosition
        items={paragraphs}
        keyOf={(_, index) => String(index)}
        renderItem={renderParagraph}
        gap={SPACE.small}
        header={children}
        footer={footer}
        onLoad={() => setIsLaidOut(true)}
      />
      {showsSections && (
        <SectionsSheet
          prose={prose}
          onChoose={openSection}
          onClose={() => setShowsSections(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.between },
});

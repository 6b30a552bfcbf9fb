import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, tabColors } from '@/constants/colors';
import type { ExcerptWord } from '@/lib/journal/noteSearch';

import { Caption } from './Caption';

export function NoteExcerpt({ words }: { words: ExcerptWord[] }): ReactElement {
  return (
    <Caption numberOfLines={2}>
      {words.map(({ text, isMatch }, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          {isMatch ? (
            <Caption variant="captionStrong" color={colors.textOnFill} style={styles.match}>
              {text}
            </Caption>
          ) : (
            text
          )}
        </Fragment>
      ))}
    </Caption>
  );
}

const styles = StyleSheet.create({ match: { backgroundColor: tabColors.journal } });

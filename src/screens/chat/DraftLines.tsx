import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import type {DraftLine} from '../../types/chat';
import {cardLabel, lotFacts} from './lotFacts';
import {LotPanel} from './LotPanel';
import {LotSummary} from './LotSummary';

export function DraftLines({draft}: {draft: DraftLine[]}): ReactElement {
  const text = useText();
  const today = useToday();
  return (
    <LotPanel draft>
      {draft.map((line, index) => {
        const facts = lotFacts(line, null, today, text);
        return (
          <View
            key={index}
            accessible
            role="group"
            testID="item-draft"
            aria-label={`${text.chat.notSaved}, ${cardLabel(facts, null, [])}`}
            style={styles.line}>
            {index === 0 && (
              <AppText size="caption" ink="amber" bold>
                {text.chat.notSaved}
              </AppText>
            )}
            <LotSummary facts={facts} />
          </View>
        );
      })}
    </LotPanel>
  );
}

const styles = StyleSheet.create({line: {padding: SPACE.md, gap: SPACE.xs}});

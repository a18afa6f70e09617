import {type ReactElement, useMemo, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {LeaveGuard} from '../../components/LeaveGuard';
import {StackScreen} from '../../components/StackScreen';
import {TextField} from '../../components/TextField';
import {RADIUS, SPACE, TOUCH_TARGET} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {paletteStyles} from '../../context/LookContext';
import type {StackProps} from '../../navigation/routes';
import {ReportActions} from './ReportActions';
import {reportMail} from './reportMail';

export function ReportDraftScreen({
  route: {params},
}: StackProps<'ReportDraft'>): ReactElement {
  const styles = useStyles();
  const text = useText().report;
  const [message, setMessage] = useState(params.sourceText);
  const [comment, setComment] = useState('');
  const parserOutput = useMemo(
    () => JSON.stringify(JSON.parse(params.parsedJson), null, 2),
    [params.parsedJson],
  );
  const mail = reportMail({message, comment, parserOutput}, text);
  // Leaving loses nothing while the text is untouched, mailed or copied.
  const [safeBody, setSafeBody] = useState(mail.body);

  return (
    <StackScreen title={text.title}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}>
        <Card style={styles.card}>
          <AppText size="detail" ink="secondary">
            {text.intro}
          </AppText>
          <TextField
            multiline
            label={text.message}
            initialText={params.sourceText}
            onChangeText={setMessage}
            style={styles.entry}
          />
          <TextField
            multiline
            label={text.comment}
            placeholder={text.commentHint}
            onChangeText={setComment}
            style={styles.entry}
          />
          <View style={styles.field}>
            <AppText size="detail" bold>
              {text.parserOutput}
            </AppText>
            <AppText selectable size="detail" style={styles.output}>
              {parserOutput}
            </AppText>
          </View>
        </Card>
      </ScrollView>
      <ReportActions mail={mail} onHandedOver={() => setSafeBody(mail.body)} />
      <LeaveGuard changed={mail.body !== safeBody} />
    </StackScreen>
  );
}

const useStyles = paletteStyles(palette => ({
  page: {padding: SPACE.md},
  card: {gap: SPACE.lg},
  field: {gap: SPACE.xs},
  entry: {minHeight: 2 * TOUCH_TARGET, textAlignVertical: 'top'},
  output: {
    padding: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: palette.background,
  },
}));

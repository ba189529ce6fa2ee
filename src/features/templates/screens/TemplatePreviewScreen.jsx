import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { HtmlView, QueryErrorState, RecordField } from '../../../components';
import {
  Banner,
  Button,
  Card,
  createThemedStyles,
  Header,
  Screen,
  ScreenFooter,
  SkeletonList,
  Text,
  useBottomInset,
  useTheme,
} from '../../../design-system';
import { LetterText } from '../components/LetterText';
import { describeEmptyFields } from '../mergeFields';
import { useExampleContactId, useMergedTemplate } from '../queries';

/** Route parameters: the `template`, saved or not, and `offersCopy` for one that is read-only. */
export function TemplatePreviewScreen({ navigation, route }) {
  const { template, offersCopy } = route.params;
  const { spacing } = useTheme();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const exampleQuery = useExampleContactId();
  const [chosenContactId, setChosenContactId] = useState(null);
  const contactId = chosenContactId ?? exampleQuery.data;
  const query = useMergedTemplate({ template, contactId }, { skip: exampleQuery.isLoading });

  function copyTemplate() {
    const { kind, name, subject, body } = template;
    navigation.replace('TemplateEditor', { kind, initialValues: { name, subject, body } });
  }

  return (
    <Screen>
      <Header title={template.name || 'Preview'} />
      <View
        style={[styles.content, { paddingBottom: spacing.lg + (offersCopy ? 0 : bottomInset) }]}
      >
        <RecordField
          entity="contacts"
          label="Preview for"
          placeholder="Choose a contact"
          value={contactId}
          canCreate={false}
          onChange={setChosenContactId}
        />
        <MergeResult kind={template.kind} query={query} />
      </View>
      {offersCopy ? (
        <ScreenFooter>
          <Button title="Make my own copy" icon="content-copy" onPress={copyTemplate} />
        </ScreenFooter>
      ) : null}
    </Screen>
  );
}

function MergeResult({ kind, query }) {
  const styles = useStyles();

  if (query.error) {
    return <QueryErrorState query={query} offlineMessage="A preview needs a connection." />;
  }
  if (!query.data) {
    return <SkeletonList rowCount={3} />;
  }
  const { subject, body, emptyFields } = query.data;
  const warning = describeEmptyFields(emptyFields);
  return (
    <>
      {warning ? <Banner tone="warning" message={warning} /> : null}
      {subject ? <Text variant="section">{subject}</Text> : null}
      {kind === 'email' ? (
        <HtmlView label="Preview" html={body} />
      ) : (
        <ScrollView>
          <Card style={kind === 'label' && styles.label}>
            {kind === 'label' ? (
              <Text selectable>{body.trim().replace(/\n\s*\n/g, '\n')}</Text>
            ) : (
              <LetterText body={body} />
            )}
          </Card>
        </ScrollView>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  label: { minHeight: 140, justifyContent: 'center', paddingHorizontal: spacing.xl },
}));

import { PagedList, showErrorToast } from '../../../components';
import { Header, Icon, ListRow, Screen, showToast, Text } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useWordFields } from '../queries';

export function WordFieldsScreen() {
  const query = useWordFields();
  const { clipboard } = usePlatform();

  function renderField({ name, label }) {
    const token = `{{${name}}}`;
    const copyToken = () =>
      clipboard
        .setText(token)
        .then(() => showToast({ message: `${token} copied` }), showErrorToast);
    return (
      <ListRow
        title={label}
        subtitle={token}
        trailing={<Icon name="content-copy" size={18} color="textTertiary" />}
        onPress={copyToken}
      />
    );
  }

  return (
    <Screen>
      <Header title="Fields you can use" />
      <PagedList
        query={query}
        items={query.data?.items ?? []}
        keyExtractor={(field) => field.name}
        getSectionTitle={(field) => field.group}
        renderRow={renderField}
        header={
          <Text color="textSecondary">
            {
              'Type a field anywhere in your document. {{firstName|there}} writes “there” when the name is missing. A table row with a proposal line field repeats for every line.'
            }
          </Text>
        }
      />
    </Screen>
  );
}

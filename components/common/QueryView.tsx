import type {UseQueryResult} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOnline} from '../../services/hooks/connectivity';
import {layout} from '../../stylesheets';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {useErrorText} from './error-text';
import {Notice} from './Notice';
import {Spinner} from './Spinner';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a query's data, also when only the cache has it, or its loading or error state. */
export function QueryView<Data>({query, children}: QueryViewProps<Data>) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return (
      <>
        {query.isError && (
          <Notice
            icon={CloudOff}
            text={t(
              isOnline ? 'common.cachedUnreachable' : 'common.cachedOffline',
            )}
          />
        )}
        {children(query.data)}
      </>
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('common.loadFailed')}
        text={getErrorText(query.error)}>
        <Button
          label={t('common.retry')}
          variant="secondary"
          onPress={query.refetch}
        />
      </EmptyState>
    );
  }
  return (
    <View style={[layout.section, layout.centered]}>
      <Spinner size="large" />
    </View>
  );
}

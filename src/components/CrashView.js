import { useTranslation } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';
import { paperTheme } from '../theme/themes';
import { CenteredView } from './CenteredView';
import { EmptyView } from './EmptyView';

/** The error boundary's fallback. It renders outside PaperProvider, whose portals can throw too. */
export function CrashView({ resetErrorBoundary }) {
  const { t } = useTranslation();

  return (
    <ThemeProvider theme={paperTheme}>
      <CenteredView>
        <EmptyView
          icon="alert-triangle"
          title={t('common.crashTitle')}
          text={t('common.crashHint')}
          action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
        />
      </CenteredView>
    </ThemeProvider>
  );
}

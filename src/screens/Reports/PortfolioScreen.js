import { useTranslation } from 'react-i18next';
import { formatPeriod } from '../../components/periods/periodText.js';
import LoadState from '../../components/layout/LoadState.js';
import Screen from '../../components/layout/Screen.js';
import EmptyState from '../../components/lists/EmptyState.js';
import AppText from '../../components/ui/AppText.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useServerQuery } from '../../hooks/useServerData.js';
import { useProject, useStoreApi } from '../../store/context.js';
import { pushScreen } from '../../utils/navigate.js';
import LoadedFigures from './components/LoadedFigures.js';
import PeriodPicker from '../../components/periods/PeriodPicker.js';
import PortfolioCards from './components/PortfolioCards.js';
import PortfolioTable from './components/PortfolioTable.js';
import { usePeriod } from '../../components/periods/usePeriod.js';

const fetchPortfolio = (api, period) => api.get('/portfolio', period);

export default function PortfolioScreen({
  navigation,
  route: { params = {} },
}) {
  const { t } = useTranslation();
  const project = useProject();
  const period = usePeriod(params);
  const {
    data: response,
    error,
    reload,
  } = useServerQuery(fetchPortfolio, [period], { keepsDataOnError: true });
  const selectProject = useAction(useStoreApi().getState().selectProject);
  const Content = useIsWide() ? PortfolioTable : PortfolioCards;
  return (
    <Screen
      width="wide"
      title={t('screens.Portfolio')}
      subtitle={formatPeriod(period)}
    >
      <PeriodPicker period={period} onChange={navigation.setParams} />
      {!response && <LoadState error={error} onRetry={reload} />}
      {response?.data.length === 0 && (
        <EmptyState
          icon="business-outline"
          title={t('portfolio.empty')}
          hint={t('portfolio.emptyHint')}
        />
      )}
      {response?.data.length > 0 && (
        <LoadedFigures
          generatedAt={response.generatedAt}
          error={error}
          onRefresh={reload}
        >
          <Content
            rows={response.data}
            sort={params.sort}
            onSort={sort => navigation.setParams({ sort })}
            onOpen={({ projectId }) =>
              projectId === project.id
                ? pushScreen('Home')
                : selectProject(projectId)
            }
          />
          <AppText variant="caption">{t('portfolio.definitions')}</AppText>
        </LoadedFigures>
      )}
    </Screen>
  );
}

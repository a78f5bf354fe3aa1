import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { defineInstantValue } from '../../../components/table/columnValues.js';
import { useProject, useRecordMap } from '../../../store/context.js';
import { getPosterScope } from '../components/PosterCard.js';
import RevokeSheet from '../components/RevokeSheet.js';
import { findSubject } from '../utils/reportText.js';
import { usePrintPosters } from './usePrintPosters.js';

/** The poster list's RecordTable props. */
export function usePosterTable() {
  const { t } = useTranslation();
  const { name, timeZone } = useProject();
  const areas = useRecordMap('areas');
  const devices = useRecordMap('devices');
  const columns = useMemo(
    () =>
      [
        {
          name: 'subject',
          width: 200,
          grow: 4,
          getText: link => findSubject(link, { areas, devices }) ?? name,
        },
        {
          name: 'scope',
          width: 150,
          getText: link => t(`posters.scopes.${getPosterScope(link)}`),
        },
        {
          name: 'createdAt',
          width: 160,
          ...defineInstantValue('createdAt', timeZone),
        },
      ].map(column => ({
        ...column,
        label: t(`posters.fields.${column.name}`),
      })),
    [t, name, timeZone, areas, devices],
  );
  const restriction = {
    isAllowed: ({ revokedAt }) => !revokedAt,
    requirement: t('posters.requirement'),
  };
  return {
    label: t('screens.Posters'),
    columns,
    bulkActions: [
      {
        ...restriction,
        label: t('posters.print'),
        icon: 'print-outline',
        tone: 'blue',
        run: usePrintPosters(),
      },
      {
        ...restriction,
        label: t('posters.revoke'),
        icon: 'close-circle-outline',
        tone: 'red',
        renderSheet: sheetProps => <RevokeSheet {...sheetProps} />,
      },
    ],
  };
}

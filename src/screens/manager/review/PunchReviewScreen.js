import { isBulkAcceptable } from '@hourwell/domain/punches/flags';
import { MAX_BULK_REVIEW_COUNT } from '@hourwell/domain/punches/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { QueryList } from '../../../components/QueryList';
import { TeamFilter } from '../../../components/TeamFilter';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { useReviewItems } from '../../../queries/punchReviews';
import { useHasPermission } from '../../../queries/viewer';
import { RequestDecisionSheet } from '../../employee/requests/RequestDecisionSheet';
import { BulkAcceptSheet } from './BulkAcceptSheet';
import { ConflictSheet } from './ConflictSheet';
import { PunchReviewSheet } from './PunchReviewSheet';
import { ReviewListItem } from './ReviewListItem';

export function PunchReviewScreen() {
  const { t } = useTranslation();
  const isAdmin = useHasPermission('org.manage');
  const [team, setTeam] = useState(null);
  const [selectedItem, setSelectedItem] = useState(null);
  const [selectedLateSyncs, setSelectedLateSyncs] = useState(null);
  const reviewQuery = useReviewItems({ teamId: team?.id });
  const items = reviewQuery.data?.items ?? [];
  const lateSyncs = items.filter(isBulkAcceptable).slice(0, MAX_BULK_REVIEW_COUNT);

  return (
    <>
      <QueryList
        query={reviewQuery}
        header={
          <>
            {isAdmin ? <TeamFilter team={team} onChange={setTeam} /> : null}
            <TimeZoneNote />
          </>
        }
        empty={{
          icon: 'check-circle',
          title: t('punchReview.none'),
          text: t('punchReview.noneHint'),
        }}
        renderItem={({ item }) => (
          <ReviewListItem item={item} onPress={() => setSelectedItem(item)} />
        )}
        footer={
          lateSyncs.length > 0 ? (
            <ActionButton
              label={t('punchReview.acceptAll', { count: lateSyncs.length })}
              onPress={() => setSelectedLateSyncs(lateSyncs)}
            />
          ) : null
        }
      />
      {selectedItem ? (
        <ReviewSheet
          item={items.find(item => item.id === selectedItem.id) ?? selectedItem}
          onClose={() => setSelectedItem(null)}
        />
      ) : null}
      {selectedLateSyncs ? (
        <BulkAcceptSheet punches={selectedLateSyncs} onClose={() => setSelectedLateSyncs(null)} />
      ) : null}
    </>
  );
}

function ReviewSheet({ item, onClose }) {
  switch (item.type) {
    case 'punch':
      return <PunchReviewSheet punch={item} onClose={onClose} />;
    case 'conflict':
      return <ConflictSheet conflict={item} onClose={onClose} />;
    default:
      return <RequestDecisionSheet request={item} onClose={onClose} />;
  }
}

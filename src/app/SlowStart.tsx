import { useEffect, useState, type ReactNode } from 'react';
import { Loading } from '@/ui';
import { PondNotice } from './PondNotice';
import { t } from './strings';

const PATIENCE_MS = 1500;

/** Blank for an ordinary start. The first one after an upgrade may have a whole class to recount. */
export function SlowStart(): ReactNode {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    slow && (
      <PondNotice mood="waving" title={t('starting')} detail={t('startingDetail')}>
        <Loading bare />
      </PondNotice>
    )
  );
}

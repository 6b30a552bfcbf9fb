import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Plan } from '@/services/billing/BillingService';
import { BILLING_TIMEOUT_MS } from '@/store/entitlement/checkEntitlement';

export type PlanState =
  { status: 'loaded'; plan: Plan } | { status: 'loading' | 'failed' | 'unavailable' };

export function usePlan(): { planState: PlanState; reloadPlan: () => void } {
  const { billing } = useServices();
  const [planState, setPlanState] = useState<PlanState>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(() => applyState({ status: 'failed' }), BILLING_TIMEOUT_MS);

    function applyState(state: PlanState): void {
      clearTimeout(timer);
      if (isCurrent) setPlanState(state);
    }

    billing.getPlan().then(
      (plan) => applyState(plan ? { status: 'loaded', plan } : { status: 'unavailable' }),
      () => applyState({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [billing, reloadCount]);

  function reloadPlan(): void {
    setPlanState({ status: 'loading' });
    setReloadCount(reloadCount + 1);
  }

  return { planState, reloadPlan };
}

import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { BillingErrorCode, Product } from '../../services/Billing';
import { getBillingErrorCode } from '../../store/commands/billingCommands';

export interface ProductQuery {
  readonly status: 'loading' | 'loaded' | BillingErrorCode;
  /** Empty until loaded. */
  readonly products: readonly Product[];
  loadProducts(): Promise<void>;
}

export function useProducts(): ProductQuery {
  const services = useServices();
  const [status, setStatus] = useState<ProductQuery['status']>('loading');
  const [products, setProducts] = useState<readonly Product[]>([]);

  const loadProducts = useCallback(async (): Promise<void> => {
    setStatus('loading');
    try {
      setProducts(await services.billing.getProducts());
      setStatus('loaded');
    } catch (error) {
      services.logError('Loading products failed', error);
      setStatus(getBillingErrorCode(error));
    }
  }, [services]);

  useEffect(() => {
    loadProducts();
  }, [loadProducts]);

  return { status, products, loadProducts };
}

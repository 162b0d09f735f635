import { Component, lazy, Suspense } from 'react';

import type { CoverageMapProps } from './CoverageMap';

const CoverageMap = lazy(() => import('./CoverageMap'));

/** The map's library is large, so search and card neither wait for it nor fail with it. */
export class LazyMap extends Component<CoverageMapProps> {
  override state = { isBroken: false };

  static getDerivedStateFromError() {
    return { isBroken: true };
  }

  override componentDidCatch() {
    this.props.onStatus('failed');
  }

  override render() {
    return <Suspense>{!this.state.isBroken && <CoverageMap {...this.props} />}</Suspense>;
  }
}

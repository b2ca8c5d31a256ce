import type { WatchlistPreview, WatchlistResult } from '@forereel/core';
import { useState } from 'react';
import { PageHeader } from '@/components/PageHeader';
import { FileStep } from './FileStep';
import { FollowStep } from './FollowStep';
import { PreviewStep } from './PreviewStep';

export function ListImportPage() {
  const [preview, setPreview] = useState<WatchlistPreview | null>(null);
  const [result, setResult] = useState<WatchlistResult | null>(null);
  return (
    <>
      <PageHeader title="Import your watchlist" />
      {!preview && <FileStep onPreview={setPreview} />}
      {preview && !result && (
        <PreviewStep
          preview={preview}
          onSave={setResult}
          onRestart={() => setPreview(null)}
        />
      )}
      {result && <FollowStep result={result} />}
    </>
  );
}

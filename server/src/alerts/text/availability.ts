import { formatTime } from '@forereel/core';
import { toLocalTime } from '../../time/zones';
import type { AlertDetails, SaleOpening } from '../types';
import type { AlertLocale, AlertText } from './types';

const MAX_NAMED_SERVICES = 3;

const listFormat = new Intl.ListFormat('en-GB');

function describeOpening(
  { formats, chain }: SaleOpening,
  label: string,
  verb: string,
): AlertText {
  const specialFormats = listFormat.format(formats.filter(Boolean));
  const hasStandardFormat = formats.includes('');
  return {
    label,
    predicate: [
      verb,
      !hasStandardFormat && `in ${specialFormats}`,
      chain && `at ${chain}`,
    ]
      .filter(Boolean)
      .join(' '),
    note:
      hasStandardFormat && specialFormats ? `Also in ${specialFormats}` : null,
  };
}

export function describeOpenSale(opening: SaleOpening) {
  return describeOpening(opening, 'Tickets on sale', 'is on sale now');
}

export function describeImminentSale(
  opening: SaleOpening,
  { country, timezone }: AlertLocale,
) {
  const { time } = toLocalTime(new Date(opening.on_sale_at), timezone);
  return describeOpening(
    opening,
    'Tickets soon',
    `is on sale from ${formatTime(time, country)}`,
  );
}

export function describeStreaming({
  services,
}: AlertDetails<'streaming'>): AlertText {
  const names = services.slice(0, MAX_NAMED_SERVICES);
  const otherCount = services.length - names.length;
  if (otherCount > 0) names.push(`${otherCount} more`);
  return {
    label: 'Now streaming',
    predicate: `is now on ${listFormat.format(names)}`,
  };
}

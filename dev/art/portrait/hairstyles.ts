/** SVG paths around a face that is centered on the origin and 116 units wide. */
interface Hairstyle {
  back: string;
  front: string;
}

const SIDE_PARTING = 'M-62 6Q-74-84 0-86Q74-84 62 6Q52-30 24-52Q-10-22-50-20Z';
const CENTER_PARTING =
  'M-62 14Q-76-84 0-84Q76-84 62 14Q50-36 0-56Q-50-36-62 14Z';
const ROUND_HAIRLINE = 'M-59-2Q-70-82 0-82Q70-82 59-2Q52-52 0-52Q-52-52-59-2Z';
const FRINGE = 'M-63 20Q-76-86 0-86Q76-86 63 20L50-28Q0-36-50-28Z';

/** A scalloped disc centered on (0, centerY). */
function traceCurls(radius: number, centerY: number): string {
  const points = Array.from({ length: 19 }, (_, index) => {
    const angle = (index * Math.PI) / 9;
    return `${Math.cos(angle) * radius} ${centerY + Math.sin(angle) * radius}`;
  });
  return `M${points.join(`A${radius / 4.5} ${radius / 4.5} 0 0 1 `)}Z`;
}

export const HAIRSTYLES: Record<'f' | 'm', Hairstyle[]> = {
  f: [
    {
      back: 'M-68-30Q-60-88 0-88Q60-88 68-30L84 130H-84Z',
      front: CENTER_PARTING,
    },
    {
      back: 'M-68-30Q-60-90 0-90Q60-90 68-30Q90 60 56 74H-56Q-90 60-68-30Z',
      front: FRINGE,
    },
    {
      back: 'M-68-36Q-56-92 0-90Q60-92 70-30Q92 10 80 40Q108 90 70 124H-70Q-108 90-80 40Q-92 10-68-36Z',
      front: SIDE_PARTING,
    },
    { back: traceCurls(88, -16), front: ROUND_HAIRLINE },
    {
      back: 'M-30-92a30 28 0 1 1 60 0a30 28 0 1 1-60 0',
      front: CENTER_PARTING,
    },
    {
      back: 'M-68-30Q-60-90 0-90Q60-90 68-30L76 62Q0 84-76 62Z',
      front: SIDE_PARTING,
    },
  ],
  m: [
    {
      back: '',
      front: 'M-58 0Q-72-56-44-72Q-20-104 36-88Q72-76 58 0L48-38Q0-56-46-40Z',
    },
    { back: '', front: 'M-58-4Q-66-80 0-80Q66-80 58-4L46-46Q0-54-46-46Z' },
    { back: traceCurls(62, -36), front: ROUND_HAIRLINE },
    { back: '', front: SIDE_PARTING },
    {
      back: '',
      front:
        'M-58 0Q-70-50-54-66L-58-80L-36-80L-30-96L-8-88L10-100L24-86L46-88Q72-56 58 0L46-42L20-36L14-46L-20-38L-46-44Z',
    },
  ],
};

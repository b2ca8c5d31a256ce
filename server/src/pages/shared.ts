import {
  catalogueIdSchema,
  FALLBACK_COUNTRY,
  type TargetType,
  targetTypeSchema,
} from '@forereel/core';
import escapeHtml from 'escape-html';
import { z } from 'zod';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import type { Api } from '../http/types';
import { HTML_TYPE, renderLink, renderPage } from './layout';
import { findSharedSubject, type SharedSubject } from './sharedSubject';

const INVITATION =
  'Follow on Forereel to hear about release dates, ticket sales and opening day.';

/** The region of the first language tag that has one, such as GB in "cy, en-GB;q=0.8". */
const LANGUAGE_REGION = /-([a-z]{2})\b/i;

const STYLE = `
body { max-width: 420px; text-align: center; text-wrap: balance }
footer { justify-content: center }
img { max-width: 200px; height: 160px; border-radius: 12px; object-fit: contain }
img.film { height: 300px; object-fit: cover }
img.person { width: 160px; border-radius: 50%; object-fit: cover }
nav { display: flex; flex-wrap: wrap; gap: 12px }
nav a { flex: 1; padding: 13px 8px; border-radius: 12px; background: #262626; color: #fff; font-weight: 700; text-decoration: none }
nav a:first-child { flex-basis: 100%; background: #e50914 }
nav a:active { opacity: 0.7 }
`;

function renderSharedPage(
  config: Config,
  targetType: TargetType,
  { id, name, imageUrl, releaseText }: SharedSubject,
) {
  const { PUBLIC_URL, APP_URL, APP_STORE_URL, PLAY_STORE_URL } = config;
  const path = `${targetType}/${encodeURIComponent(id)}`;
  const previewTags = Object.entries({
    'og:site_name': 'Forereel',
    'og:type': 'website',
    'og:url': `${PUBLIC_URL}/open/${path}`,
    'og:title': name,
    'og:description': releaseText ?? INVITATION,
    'og:image': imageUrl,
  }).flatMap(([property, content]) =>
    content
      ? `<meta property="${property}" content="${escapeHtml(content)}">`
      : [],
  );
  const links = [
    renderLink('Open in Forereel', APP_URL + path),
    APP_STORE_URL && renderLink('App Store', APP_STORE_URL),
    PLAY_STORE_URL && renderLink('Google Play', PLAY_STORE_URL),
  ];
  return renderPage(config, {
    title: name,
    headHtml: `${previewTags.join('')}<meta name="twitter:card" content="summary"><style>${STYLE}</style>`,
    bodyHtml: `
      <p><strong>${escapeHtml(releaseText ?? '')}</strong></p>
      ${imageUrl ? `<img class="${targetType}" src="${escapeHtml(imageUrl)}" alt="">` : ''}
      <p>${INVITATION}</p>
      <nav>${links.filter(Boolean).join('')}</nav>`,
  });
}

/** Shared links are https because messaging apps do not make a custom scheme tappable. */
export function registerSharedPage(api: Api, context: ServerContext) {
  const { config } = context;
  api.get(
    '/open/:target_type/:target_id',
    {
      schema: {
        summary: 'The page behind a shared link',
        params: z.object({
          target_type: targetTypeSchema,
          target_id: catalogueIdSchema,
        }),
      },
    },
    async ({ params, headers }, reply) => {
      const [, region = FALLBACK_COUNTRY] =
        LANGUAGE_REGION.exec(headers['accept-language'] ?? '') ?? [];
      const subject = await findSharedSubject(
        context,
        params,
        region.toUpperCase(),
      );
      reply.type(HTML_TYPE).header('vary', 'accept-language');
      if (subject) return renderSharedPage(config, params.target_type, subject);
      reply.code(404);
      return renderPage(config, {
        title: `We could not find that ${params.target_type}`,
        bodyHtml: `<p>Check that the link is complete, or ${renderLink('search in Forereel', `${config.APP_URL}search`)}.</p>`,
      });
    },
  );
}

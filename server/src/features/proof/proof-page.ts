import { clockFormat, correctableFieldLabels, orderTypeLabels, type Photo } from '@dispatch/domain';
import { createHash } from 'node:crypto';
import { html, Html } from './html';
import type { Completion, Proof } from './proof';
import { PROOF_STYLE } from './proof-style';

const PRINT_SCRIPT = `document.querySelector('button').onclick = () => print();`;
const scriptHash = createHash('sha256').update(PRINT_SCRIPT).digest('base64');
const SCRIPT = new Html(`<script>${PRINT_SCRIPT}</script>`);
const STYLE = new Html(`<style>${PROOF_STYLE}</style>`);

/** The page may show our photos, and run its one line of script. */
export const PROOF_POLICY = `default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; script-src 'sha256-${scriptHash}'; frame-ancestors 'none'`;

const dayAndTime = clockFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });

type ShowTime = (time: string) => string;

export function proofPage(proof: Proof, now: number): string {
  const { company, work, delivery } = proof;
  const timeZone = company.time_zone;
  const showTime: ShowTime = (time) => dayAndTime(Date.parse(time), timeZone);
  const title = `Proof of work, order ${work.order_number}`;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <button type="button">Print or save as PDF</button>
        <header>
          <p>${company.name}</p>
          <h1>${title}</h1>
        </header>
        <div class="facts">
          ${section('Job', {
            Customer: work.customer_name,
            Address: work.site_address,
            Work: work.type && orderTypeLabels[work.type],
            'Container type': work.container_type_name,
            Material: work.material,
          })}
          ${section('Done', {
            Started: proof.started_at && showTime(proof.started_at),
            Completed: showTime(work.at),
            Driver: work.by_name,
            Placed: work.placed_number,
            Collected: work.collected_number,
            Weight: work.weight_note,
          })}
        </div>
        ${officeRemark(work) && html`<p class="remark">${officeRemark(work)}</p>`}
        ${
          delivery &&
          section(`Delivery of ${work.collected_number}`, {
            Order: delivery.order_number,
            Delivered: showTime(delivery.at),
            Driver: delivery.by_name,
            Record: officeRemark(delivery),
          })
        }
        ${photoGrid(proof.photos, showTime)}
        <footer>As recorded on ${dayAndTime(now, timeZone)}. Times are in ${timeZone}.</footer>
        ${SCRIPT}
      </body>
    </html>`.markup;
}

function section(title: string, facts: Record<string, string | number | null | undefined>): Html {
  const rows = Object.entries(facts).map(
    ([label, value]) =>
      !!value &&
      html`<dt>${label}</dt>
        <dd>${value}</dd>`,
  );
  return html`<section>
    <h2>${title}</h2>
    <dl>${rows}</dl>
  </section>`;
}

const inWords = new Intl.ListFormat('en-GB');

function officeRemark({ by_office, corrected }: Completion): string {
  const fields = corrected.map((field) => `the ${correctableFieldLabels[field]}`);
  return [
    by_office && 'The office entered this record.',
    fields.length > 0 && `The office corrected ${inWords.format(fields)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function photoGrid(photos: Photo[], showTime: ShowTime): Html {
  const across = Math.min(Math.ceil(Math.sqrt(photos.length)), 4) || 1;
  const figures = photos.map(
    (photo, index) =>
      html`<figure>
        ${
          photo.url
            ? html`<img src="${photo.url}" alt="Photo ${index + 1}" />`
            : html`<div class="absent">Photo not received</div>`
        }
        <figcaption>${caption(photo, showTime)}</figcaption>
      </figure>`,
  );
  return html`<h2>Photos</h2>
    <div class="photos" style="--across: ${across}">${figures}</div>`;
}

/** The time of a photo from elsewhere than the camera is only when it was added. */
function caption(
  { taken_at, source, file_taken_at, by_office }: Photo,
  showTime: ShowTime,
): string {
  if (!by_office && source !== 'gallery') return showTime(taken_at);
  const origin = by_office ? 'From the office' : 'From the gallery';
  return file_taken_at
    ? `${origin}, taken ${showTime(file_taken_at)}`
    : `${origin}, added ${showTime(taken_at)}`;
}

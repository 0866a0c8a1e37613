import type { MailMessage } from '@prelude/backend/src/ports/mailer';
import { html } from '@prelude/domain/text/html';
import Fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { FAULT_MODES, type FaultSwitch } from './standIns/faultSwitch';
import type { MailInbox } from './standIns/mailInbox';

function renderMessage({ to, subject, html: body }: MailMessage, index: number) {
  return html`<details ${index === 0 && 'open'}>
    <summary><strong>${subject}</strong> to ${to}</summary>
    <iframe title="${subject}" sandbox srcdoc="${body}"></iframe>
  </details>`;
}

function renderPage(inbox: MailInbox, faultSwitch: FaultSwitch): string {
  const modeButtons = FAULT_MODES.map(
    (mode) =>
      html`<button formaction="/fault/${mode}" ${mode === faultSwitch.mode && 'disabled'}>${mode}</button> `,
  );
  return html`<!doctype html>
    <meta charset="utf-8" />
    <title>Prelude dev tools</title>
    <style>
      body {
        max-width: 640px;
        margin: 32px auto;
        padding: 0 16px;
        font: 16px/1.5 system-ui;
      }
      details {
        padding: 8px 0;
        border-top: 1px solid #ddd;
      }
      iframe {
        width: 100%;
        height: 520px;
        border: 0;
      }
    </style>
    <h1>Prelude dev tools</h1>
    <form method="post" enctype="text/plain">
      The API is <strong>${faultSwitch.mode}</strong>. Make it ${modeButtons}
    </form>
    <h2>Inbox</h2>
    ${inbox.messages.length === 0 ? 'No mail yet. Reload after you ask for a code.' : inbox.messages.slice(0, 50).map(renderMessage)}`.toString();
}

/** The inbox and the fault switch. Listen on loopback only: the inbox shows everyone's sign-in codes. */
export function buildToolsPage(inbox: MailInbox, faultSwitch: FaultSwitch): FastifyInstance {
  return Fastify()
    .get('/', (_request, reply) => reply.type('text/html').send(renderPage(inbox, faultSwitch)))
    .post<{ Params: { mode: string } }>('/fault/:mode', (request, reply) => {
      faultSwitch.mode = z.enum(FAULT_MODES).parse(request.params.mode);
      return reply.redirect('/', 303);
    });
}

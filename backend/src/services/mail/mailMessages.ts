import { describeAssignment, ROLE_DESCRIPTIONS } from '@prelude/domain/access/roles';
import { html } from '@prelude/domain/text/html';
import type { MailMessage } from '../../ports/mailer';
import type { StoredInvite } from '../../ports/wardRepositories';
import { renderMailHtml, renderMailText } from './mailLayout';

export function composeSignInMail(email: string, code: string): MailMessage {
  const instructions = 'It works once, for ten minutes. If you didn’t ask for it, you can ignore this email.';
  return {
    to: email,
    subject: `${code} is your Prelude code`,
    text: renderMailText([`Your Prelude sign-in code is ${code}.`, instructions]),
    html: renderMailHtml(
      'Your sign-in code',
      html`<p
          style="padding: 16px; border-radius: 16px; background: #eae9fc; color: #4338ca; font-size: 34px; font-weight: 700; letter-spacing: 8px; text-align: center"
        >
          ${code}
        </p>
        <p>${instructions}</p>`,
    ),
  };
}

interface InvitationDetails {
  invite: StoredInvite;
  wardName: string;
  inviterName: string;
  publicUrl: string;
}

export function composeInvitationMail({
  invite,
  wardName,
  inviterName,
  publicUrl,
}: InvitationDetails): MailMessage {
  const introduction = `${inviterName || 'An admin'} invited you to ${wardName} on Prelude, where the ward keeps its Sunday program, announcements and missionaries.`;
  const roleSummary = `Your role: ${describeAssignment(invite)}. ${ROLE_DESCRIPTIONS[invite.role]}`;
  const instructions = `Open Prelude, sign in as ${invite.email}, and tap Accept. The invitation is good for 14 days.`;
  return {
    to: invite.email,
    subject: `Join ${wardName} on Prelude`,
    text: renderMailText([introduction, roleSummary, instructions, publicUrl]),
    html: renderMailHtml(
      `Join ${wardName}`,
      html`<p>${introduction}</p>
        <p style="padding: 16px; border-radius: 16px; background: #eae9fc">${roleSummary}</p>
        <p>${instructions}</p>
        <a
          href="${publicUrl}"
          style="display: block; padding: 14px; border-radius: 16px; background: #4f46e5; color: #fff; font-weight: 700; text-align: center; text-decoration: none"
          >Open Prelude</a
        >`,
    ),
  };
}

import type { MailMessage } from '../../adapters/mail.ts';
import { LIMITS } from '../../limits.ts';
import type { Locale } from '../../locales.ts';

interface EmailText {
  subject: string;
  instruction: string;
  footer: string;
}

function getEmailText(code: string, locale: Locale): EmailText {
  const minutes = LIMITS.signInCode.lifetimeMinutes;
  const textByLocale: Record<Locale, EmailText> = {
    'en-US': {
      subject: `${code} is your Platea code`,
      instruction: `Enter this code in Platea to sign in. It works for ${minutes} minutes.`,
      footer: 'If you didn’t ask for it, you can ignore this email.',
    },
    'es-419': {
      subject: `${code} es tu código de Platea`,
      instruction: `Ingresa este código en Platea para iniciar sesión. Vence en ${minutes} minutos.`,
      footer: 'Si no lo pediste, puedes ignorar este correo.',
    },
    'pt-BR': {
      subject: `${code} é o seu código do Platea`,
      instruction: `Digite este código no Platea para entrar. Ele vale por ${minutes} minutos.`,
      footer: 'Se você não pediu o código, pode ignorar este e-mail.',
    },
  };
  return textByLocale[locale];
}

export function createSignInEmail(email: string, code: string, locale: Locale): MailMessage {
  const { subject, instruction, footer } = getEmailText(code, locale);
  return {
    to: email,
    subject,
    text: `${instruction}\n\n${code}\n\n${footer}\n`,
    html: `<div lang="${locale}" style="max-width:420px;margin:auto;padding:32px;border-radius:20px;background:#0D0E13;color:#F3F2EF;font:16px/24px Helvetica,Arial,sans-serif">
  <p style="margin:0;font:600 32px Georgia,serif">Platea<span style="color:#F5B942">.</span></p>
  <p>${instruction}</p>
  <p style="margin:32px 0;color:#F5B942;font-size:40px;font-weight:700;letter-spacing:8px">${code}</p>
  <p style="margin:0;color:#ADB3C2;font-size:14px">${footer}</p>
</div>`,
  };
}

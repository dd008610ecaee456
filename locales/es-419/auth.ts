import type { auth as source } from '../en-US/auth';
import type { Translation } from '../Translation';

export const auth: Translation<typeof source> = {
  continueWithEmail: 'Continuar con correo',
  prompt: {
    title: 'Inicia sesión para continuar',
    message: 'Solo necesitas tu correo. Luego sigues justo donde estabas.',
    notNow: 'Ahora no',
    benefits: {
      rate: 'Califica películas y series',
      track: 'Lleva el registro de todo lo que viste',
      plan: 'Guarda lo que quieres ver después',
    },
  },
  email: {
    title: '¿Cuál es tu correo?',
    subtitle: 'Te enviaremos un código para iniciar sesión o crear tu cuenta. Sin contraseña.',
    label: 'Correo',
    placeholder: 'tu@ejemplo.com',
    hint: 'Nadie más en Platea verá tu correo.',
    invalid: 'Escribe un correo como tu@ejemplo.com.',
    submit: 'Enviar código',
  },
  code: {
    title: 'Revisa tu correo',
    subtitle: 'Escribe el código de seis dígitos que enviamos a %{email}.',
    label: 'Código de seis dígitos',
    submit: 'Confirmar código',
    resend: 'Enviar otro código',
    resendCountdown: 'Enviar otro código en %{count} s',
    resent: 'Te enviamos un código nuevo.',
  },
  errors: {
    account_suspended:
      'Esta cuenta está suspendida. Para apelar, escribe al correo que aparece en los Términos.',
    code_expired: 'Ese código ya no sirve. Pide uno nuevo.',
    invalid_code: 'Ese código no es correcto. Revísalo e inténtalo de nuevo.',
    mail_not_sent: 'No pudimos enviar el correo. Inténtalo de nuevo en un momento.',
  },
};

import type { auth as source } from '../en-US/auth';
import type { Translation } from '../Translation';

export const auth: Translation<typeof source> = {
  continueWithEmail: 'Continuar com e-mail',
  prompt: {
    title: 'Entre para continuar',
    message: 'Basta o seu e-mail. Depois você continua de onde parou.',
    notNow: 'Agora não',
    benefits: {
      rate: 'Avalie filmes e séries',
      track: 'Registre tudo o que você já viu',
      plan: 'Salve o que quer ver depois',
    },
  },
  email: {
    title: 'Qual é o seu e-mail?',
    subtitle: 'Vamos enviar um código para você entrar ou criar sua conta. Sem senha.',
    label: 'E-mail',
    placeholder: 'voce@exemplo.com',
    hint: 'Ninguém mais no Platea vê o seu e-mail.',
    invalid: 'Digite um e-mail como voce@exemplo.com.',
    submit: 'Enviar código',
  },
  code: {
    title: 'Confira seu e-mail',
    subtitle: 'Digite o código de seis dígitos que enviamos para %{email}.',
    label: 'Código de seis dígitos',
    submit: 'Confirmar código',
    resend: 'Enviar novo código',
    resendCountdown: 'Enviar novo código em %{count} s',
    resent: 'Enviamos um novo código.',
  },
  errors: {
    account_suspended:
      'Esta conta está suspensa. Para contestar, escreva para o e-mail indicado nos Termos.',
    code_expired: 'Esse código não vale mais. Peça um novo.',
    invalid_code: 'Esse código não está certo. Confira e tente de novo.',
    mail_not_sent: 'Não conseguimos enviar o e-mail. Tente de novo em instantes.',
  },
};

_version: 2
account.skip:
  en: "Skip to content"
  pt-BR: "Pular para o conteúdo"
account.navigation:
  en: "Main"
  pt-BR: "Principal"
account.email:
  en: "E-mail"
  pt-BR: "E-mail"
account.copied:
  en: "Copied"
  pt-BR: "Copiado"
account.offline.title:
  en: "No connection"
  pt-BR: "Sem conexão"
account.offline.message:
  en: "This page updates when the connection returns."
  pt-BR: "Esta página se atualiza quando a conexão voltar."
account.error.email:
  en: "Enter an address like name@school.com"
  pt-BR: "Digite um endereço como nome@escola.com.br"
account.error.code:
  en: "Wrong or expired code. Check the newest e-mail, or ask for another."
  pt-BR: "Código incorreto ou vencido. Confira o e-mail mais recente ou peça outro."
account.error.reason:
  en: "Give a reason, in up to 500 characters"
  pt-BR: "Informe o motivo, com até 500 caracteres"
account.error.displayName:
  en: "Use 2 to 100 characters"
  pt-BR: "Use de 2 a 100 caracteres"
account.error.confirmationEmail:
  en: "This is not the account’s e-mail"
  pt-BR: "Este não é o e-mail da conta"
account.error.rate_limited.one:
  en: "Too many attempts. Try again in a minute."
  pt-BR: "Muitas tentativas. Tente de novo em um minuto."
account.error.rate_limited.other:
  en: "Too many attempts. Try again in %{count} minutes."
  pt-BR: "Muitas tentativas. Tente de novo em %{count} minutos."
account.sign_in.title:
  en: "Sign in"
  pt-BR: "Entrar"
account.sign_in.message:
  en: "Use the same e-mail as in the app. There is no password."
  pt-BR: "Use o mesmo e-mail do aplicativo. Não precisa de senha."
account.sign_in.placeholder:
  en: "name@school.com"
  pt-BR: "nome@escola.com.br"
account.sign_in.submit:
  en: "Send code"
  pt-BR: "Enviar código"
account.sign_in.provider:
  en: "Continue with %{name}"
  pt-BR: "Continuar com %{name}"
account.sign_in.family:
  en: "I only want to sign a form"
  pt-BR: "Só quero assinar um formulário"
account.sign_in.social.denied:
  en: "The sign-in was cancelled. Try again, or use your e-mail."
  pt-BR: "O acesso foi cancelado. Tente de novo ou use o seu e-mail."
account.sign_in.social.unverified_email:
  en: "That account has no verified e-mail. Sign in with a code instead."
  pt-BR: "Essa conta não tem um e-mail verificado. Entre com um código."
account.sign_in.social.failed:
  en: "The sign-in could not be completed. Try again, or use your e-mail."
  pt-BR: "Não foi possível concluir o acesso. Tente de novo ou use o seu e-mail."
account.code.title:
  en: "Check your e-mail"
  pt-BR: "Confira o seu e-mail"
account.code.message:
  en: "We sent a code to %{email}. It is valid for 10 minutes."
  pt-BR: "Enviamos um código para %{email}. Ele vale por 10 minutos."
account.code.label:
  en: "6-digit code"
  pt-BR: "Código de 6 dígitos"
account.code.resend:
  en: "Send another code"
  pt-BR: "Enviar outro código"
account.code.resent:
  en: "A new code is on its way. Check the spam folder too."
  pt-BR: "Um novo código está a caminho. Confira também a caixa de spam."
account.code.change_email:
  en: "Use another e-mail"
  pt-BR: "Usar outro e-mail"
account.settings.title:
  en: "Account"
  pt-BR: "Conta"
account.settings.name:
  en: "Name that families see"
  pt-BR: "Nome que as famílias veem"
account.settings.name_hint:
  en: "It appears on your forms. Your e-mail never does."
  pt-BR: "Ele aparece nos seus formulários. Seu e-mail nunca aparece."
account.settings.save:
  en: "Save"
  pt-BR: "Salvar"
account.settings.saved:
  en: "Name saved"
  pt-BR: "Nome salvo"
account.settings.sign_out:
  en: "Sign out"
  pt-BR: "Sair"
account.delete.title:
  en: "Delete account"
  pt-BR: "Excluir conta"
account.delete.subtitle:
  en: "This deletes your Pode Ir account in the app and on the web. It cannot be undone."
  pt-BR: "Sua conta do Pode Ir será excluída no aplicativo e na web. Isso não pode ser desfeito."
account.delete.scope:
  en: "What is deleted"
  pt-BR: "O que será excluído"
account.delete.profile:
  en: "Your e-mail, your name and every session"
  pt-BR: "Seu e-mail, seu nome e todas as sessões"
account.delete.events:
  en: "Your events, invitations and class lists. Their links stop working at once."
  pt-BR: "Seus eventos, convites e listas de turma. Os links param de funcionar na hora."
account.delete.responses:
  en: "Every response and signature, with the families’ copies"
  pt-BR: "Todas as respostas e assinaturas, com as cópias das famílias"
account.delete.export_first:
  en: "If the school must keep the signed forms, export them first."
  pt-BR: "Se a escola precisa guardar as autorizações, exporte antes de excluir."
account.delete.confirmation:
  en: "To confirm, type %{email}"
  pt-BR: "Para confirmar, digite %{email}"
account.delete.submit:
  en: "Delete my account"
  pt-BR: "Excluir minha conta"
account.delete.sign_in:
  en: "Sign in to delete your account"
  pt-BR: "Entrar para excluir a conta"
account.deleted.title:
  en: "Account deleted"
  pt-BR: "Conta excluída"
account.deleted.message:
  en: "Your events and their responses were deleted with it."
  pt-BR: "Seus eventos e as respostas deles foram excluídos junto."

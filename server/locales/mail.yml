_version: 2
mail.sign_in.subject:
  en: "%{code} is your Pode Ir sign-in code"
  pt-BR: "%{code} é o seu código de acesso ao Pode Ir"
mail.sign_in.heading:
  en: Your sign-in code
  pt-BR: Seu código de acesso
mail.sign_in.instruction:
  en: "Enter this code to sign in to Pode Ir:"
  pt-BR: "Digite este código para entrar no Pode Ir:"
mail.sign_in.validity:
  en: It works once and expires in %{minutes} minutes. Don’t share it with anyone.
  pt-BR: Ele vale por %{minutes} minutos e só pode ser usado uma vez. Não passe o código para ninguém.
mail.sign_in.not_requested:
  en: Didn’t ask for it? You can ignore this e-mail. Nobody can sign in without the code.
  pt-BR: Não foi você que pediu? Pode ignorar este e-mail. Sem o código, ninguém entra na sua conta.
mail.tagline:
  en: Permission slips, signed in minutes
  pt-BR: Autorizações assinadas em minutos

_version: 2
pages.retry:
  en: Retry
  pt-BR: Tentar de novo
pages.home:
  en: Go to the home page
  pt-BR: Ir para a página inicial
pages.back:
  en: Back
  pt-BR: Voltar
pages.cancel:
  en: Cancel
  pt-BR: Cancelar
pages.privacy:
  en: Privacy
  pt-BR: Privacidade
pages.yes:
  en: "Yes"
  pt-BR: Sim
pages.no:
  en: "No"
  pt-BR: Não
pages.kind.permission:
  en: Permission
  pt-BR: Autorização
pages.kind.waiver:
  en: Liability waiver
  pt-BR: Termo de responsabilidade

pages.date.weekdays:
  en: Monday Tuesday Wednesday Thursday Friday Saturday Sunday
  pt-BR: Segunda-feira Terça-feira Quarta-feira Quinta-feira Sexta-feira Sábado Domingo
pages.date.months:
  en: January February March April May June July August September October November December
  pt-BR: janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro
pages.date.long:
  en: "%{weekday}, %{day} %{month} %{year}"
  pt-BR: "%{weekday}, %{day} de %{month} de %{year}"
pages.date.instant:
  en: "%{day} %{month} %{year}, %{time}"
  pt-BR: "%{day} de %{month} de %{year}, às %{time}"

pages.error.not_found.title:
  en: Page not found
  pt-BR: Página não encontrada
pages.error.not_found.message:
  en: Check that the link is complete. What it pointed to may have been deleted.
  pt-BR: Confira se o link está completo. O conteúdo pode ter sido excluído.
pages.error.rate_limited.title:
  en: Too many attempts
  pt-BR: Muitas tentativas
pages.error.rate_limited.message:
  en: Wait a minute and try again.
  pt-BR: Espere um minuto e tente de novo.
pages.error.rate_limited.minutes:
  en: Wait %{minutes} minutes and try again.
  pt-BR: Espere %{minutes} minutos e tente de novo.
pages.error.refused.title:
  en: That didn’t work
  pt-BR: Não foi possível continuar
pages.error.refused.message:
  en: Go back, reload the page and try again.
  pt-BR: Volte, atualize a página e tente de novo.
pages.error.unavailable.title:
  en: Something went wrong
  pt-BR: Algo deu errado
pages.error.unavailable.message:
  en: The problem is on our side. Try again in a moment.
  pt-BR: O problema é do nosso lado. Tente de novo daqui a pouco.

_version: 2
account.permission.authorized:
  en: "Authorized"
  pt-BR: "Autorizados"
account.permission.declined:
  en: "Not authorized"
  pt-BR: "Não autorizados"
account.permission.authorized_count.one:
  en: "1 authorized"
  pt-BR: "1 autorizado"
account.permission.authorized_count.other:
  en: "%{count} authorized"
  pt-BR: "%{count} autorizados"
account.permission.similar_decline:
  en: "may be the same child as “%{name}”, who was not authorized."
  pt-BR: "pode ser a mesma criança que “%{name}”, que não tem autorização."
account.permission.signed_terms:
  en: "Terms as signed (version\u00a0%{version})"
  pt-BR: "Termos assinados (versão\u00a0%{version})"

account.waiver.authorized:
  en: "Accepted"
  pt-BR: "Aceitos"
account.waiver.declined:
  en: "Not accepted"
  pt-BR: "Não aceitos"
account.waiver.authorized_count.one:
  en: "1 accepted"
  pt-BR: "1 aceitou"
account.waiver.authorized_count.other:
  en: "%{count} accepted"
  pt-BR: "%{count} aceitaram"
account.waiver.similar_decline:
  en: "may be the same child as “%{name}”, whose waiver was not accepted."
  pt-BR: "pode ser a mesma criança que “%{name}”, cujo termo não foi aceito."
account.waiver.signed_terms:
  en: "Waiver as signed (version\u00a0%{version})"
  pt-BR: "Termo que foi assinado (versão\u00a0%{version})"

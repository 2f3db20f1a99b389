_version: 2
account.events.title:
  en: "Events"
  pt-BR: "Eventos"
account.events.subtitle:
  en: "Create and edit events in the app. Follow the answers here."
  pt-BR: "Crie e edite os eventos no aplicativo. Acompanhe as respostas por aqui."
account.events.sections:
  en: "Event lists"
  pt-BR: "Listas de eventos"
account.events.upcoming:
  en: "Upcoming"
  pt-BR: "Próximos"
account.events.past:
  en: "Past"
  pt-BR: "Passados"
account.events.drafts:
  en: "Drafts"
  pt-BR: "Rascunhos"
account.events.edited:
  en: "Edited %{time}"
  pt-BR: "Editado em %{time}"
account.events.closes:
  en: "Closes %{time}"
  pt-BR: "Encerra em %{time}"
account.events.empty.none.title:
  en: "No events yet"
  pt-BR: "Nenhum evento ainda"
account.events.empty.none.message:
  en: "Create one in the Pode Ir app, signed in with this same e-mail, and it appears here."
  pt-BR: "Crie um evento no aplicativo Pode Ir, com este mesmo e-mail, e ele aparece aqui."
account.events.empty.upcoming.title:
  en: "No upcoming events"
  pt-BR: "Nenhum evento pela frente"
account.events.empty.upcoming.message:
  en: "Published events stay here until their day ends."
  pt-BR: "Os eventos publicados ficam aqui até o fim do dia marcado."
account.events.empty.past.title:
  en: "No past events"
  pt-BR: "Nenhum evento passado"
account.events.empty.past.message:
  en: "Events move here on the day after."
  pt-BR: "Os eventos vêm para cá no dia seguinte."
account.events.empty.drafts.title:
  en: "No drafts"
  pt-BR: "Nenhum rascunho"
account.events.empty.drafts.message:
  en: "Events saved in the app without publishing appear here."
  pt-BR: "Os eventos salvos no aplicativo sem publicar ficam aqui."
account.status.draft:
  en: "Draft"
  pt-BR: "Rascunho"
account.status.open:
  en: "Open"
  pt-BR: "Aberto"
account.status.closed:
  en: "Closed"
  pt-BR: "Encerrado"
account.answered.none:
  en: "No responses yet"
  pt-BR: "Nenhuma resposta"
account.answered.one:
  en: "1 answered"
  pt-BR: "1 respondeu"
account.answered.other:
  en: "%{count} answered"
  pt-BR: "%{count} responderam"
account.answered_of.one:
  en: "1 of %{total} answered"
  pt-BR: "1 de %{total} respondeu"
account.answered_of.other:
  en: "%{count} of %{total} answered"
  pt-BR: "%{count} de %{total} responderam"
account.event.untitled:
  en: "Untitled event"
  pt-BR: "Evento sem título"
account.event.close:
  en: "Close responses"
  pt-BR: "Encerrar respostas"
account.event.reopen:
  en: "Reopen"
  pt-BR: "Reabrir"
account.event.csv:
  en: "Download CSV"
  pt-BR: "Baixar CSV"
account.event.tabs:
  en: "Event sections"
  pt-BR: "Seções do evento"
account.event.summary:
  en: "When and where"
  pt-BR: "Quando e onde"
account.event.no_date:
  en: "No date yet"
  pt-BR: "Ainda sem data"
account.event.deadline:
  en: "Answer by %{time}"
  pt-BR: "Responder até %{time}"
account.event.code:
  en: "Event code"
  pt-BR: "Código do evento"
account.event.copy_link:
  en: "Copy link"
  pt-BR: "Copiar link"
account.event.qr_code:
  en: "Download the QR code"
  pt-BR: "Baixar o QR code"
account.notice.draft.title:
  en: "Families cannot see this event yet"
  pt-BR: "As famílias ainda não veem este evento"
account.notice.draft.message:
  en: "Publish it in the app to get its code and link."
  pt-BR: "Publique no aplicativo para receber o código e o link."
account.notice.closed.title:
  en: "Responses closed"
  pt-BR: "Respostas encerradas"
account.notice.closed.message:
  en: "The link still shows the event, but takes no more responses."
  pt-BR: "O link mostra o evento, mas não aceita mais respostas."
account.notice.deadline_passed:
  en: "The deadline was %{time}. To take more responses, change it in the app."
  pt-BR: "O prazo terminou em %{time}. Para receber mais respostas, altere o prazo no aplicativo."
account.check.title:
  en: "Check before leaving"
  pt-BR: "Confira antes de sair"
account.check.conflict:
  en: "has answers that disagree."
  pt-BR: "tem respostas diferentes."
account.check.others.one:
  en: "And 1 more."
  pt-BR: "E mais 1."
account.check.others.other:
  en: "And %{count} more."
  pt-BR: "E mais %{count}."
account.check.outdated.one:
  en: "1 family signed before the date, time or place changed"
  pt-BR: "1 família assinou antes da mudança de data, horário ou local"
account.check.outdated.other:
  en: "%{count} families signed before the date, time or place changed"
  pt-BR: "%{count} famílias assinaram antes da mudança de data, horário ou local"
account.form.title:
  en: "Form"
  pt-BR: "Formulário"
account.form.terms:
  en: "Terms"
  pt-BR: "Termos"
account.form.no_terms:
  en: "This event has no terms text."
  pt-BR: "Este evento não tem texto de termos."
account.form.classes:
  en: "Classes"
  pt-BR: "Turmas"
account.form.questions:
  en: "Questions"
  pt-BR: "Perguntas"
account.form.invitation:
  en: "Invitation"
  pt-BR: "Convite"
account.waiting.title:
  en: "Waiting"
  pt-BR: "Aguardando"
account.waiting.unanswered.one:
  en: "1 has not answered"
  pt-BR: "Falta 1 resposta"
account.waiting.unanswered.other:
  en: "%{count} have not answered"
  pt-BR: "Faltam %{count} respostas"
account.waiting.no_class:
  en: "No class"
  pt-BR: "Sem turma"
account.waiting.suggestion:
  en: "May have answered as “%{name}”"
  pt-BR: "Pode ter respondido como “%{name}”"
account.waiting.confirm:
  en: "Same child"
  pt-BR: "É a mesma criança"
account.waiting.dismiss:
  en: "Not the same child"
  pt-BR: "É outra criança"
account.waiting.no_roster.title:
  en: "See who is missing, by name"
  pt-BR: "Veja quem falta, nome por nome"
account.waiting.no_roster.message:
  en: "Paste the class list into this event in the app. Families never see it."
  pt-BR: "Cole a lista da turma neste evento, pelo aplicativo. As famílias nunca veem a lista."
account.waiting.done.title:
  en: "Everyone has answered"
  pt-BR: "Todo mundo respondeu"
account.waiting.done.message:
  en: "Every name on the class list has a response."
  pt-BR: "Todos os nomes da lista da turma têm resposta."
account.outdated.tab:
  en: "Sign again"
  pt-BR: "Reassinar"
account.outdated.done.title:
  en: "No one needs to sign again"
  pt-BR: "Ninguém precisa assinar de novo"
account.outdated.done.message:
  en: "Everyone who is going signed for the current date, time and place."
  pt-BR: "Quem vai já assinou com a data, o horário e o local atuais."
account.outdated.title:
  en: "Should sign again"
  pt-BR: "Precisam assinar de novo"
account.outdated.message:
  en: "The date, time or place changed after they signed."
  pt-BR: "A data, o horário ou o local mudou depois da assinatura."
account.reminder.title:
  en: "Reminder for the families’ group"
  pt-BR: "Lembrete para o grupo das famílias"
account.reminder.opening:
  en: "A reminder about “%{title}”: some answers are still missing."
  pt-BR: "Lembrete sobre “%{title}”: ainda faltam algumas respostas."
account.reminder.request:
  en: "Sign here. It takes a minute and needs no account:"
  pt-BR: "Assine aqui. Leva um minuto e não precisa de cadastro:"
account.reminder.deadline:
  en: "Please sign by %{deadline}. It takes a minute and needs no account:"
  pt-BR: "Assine até %{deadline}. Leva um minuto e não precisa de cadastro:"
account.reminder.copy:
  en: "Copy reminder"
  pt-BR: "Copiar lembrete"

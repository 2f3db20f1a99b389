_version: 2
account.responses.title:
  en: "Responses"
  pt-BR: "Respostas"
account.responses.search:
  en: "Search"
  pt-BR: "Buscar"
account.responses.search_hint:
  en: "Participant, guardian or class"
  pt-BR: "Participante, responsável ou turma"
account.responses.empty.title:
  en: "No responses yet — share the link"
  pt-BR: "Nenhuma resposta ainda — envie o link"
account.responses.empty.message:
  en: "Responses appear here as families sign."
  pt-BR: "As respostas aparecem aqui assim que as famílias assinam."
account.responses.no_match.title:
  en: "No matching responses"
  pt-BR: "Nenhuma resposta encontrada"
account.responses.no_match.message:
  en: "Check the spelling, or remove a filter."
  pt-BR: "Confira a escrita ou tire algum filtro."
account.responses.clear:
  en: "Clear search and filters"
  pt-BR: "Limpar busca e filtros"
account.responses.matches.one:
  en: "1 response found"
  pt-BR: "1 resposta encontrada"
account.responses.matches.other:
  en: "%{count} responses found"
  pt-BR: "%{count} respostas encontradas"
account.responses.pages:
  en: "Pages"
  pt-BR: "Páginas"
account.responses.of:
  en: "of %{count}"
  pt-BR: "de %{count}"
account.responses.previous:
  en: "Previous"
  pt-BR: "Anterior"
account.responses.next:
  en: "Next"
  pt-BR: "Próxima"
account.filter.answer:
  en: "All answers"
  pt-BR: "Todas as respostas"
account.filter.transport:
  en: "All transport"
  pt-BR: "Qualquer transporte"
account.filter.class:
  en: "All classes"
  pt-BR: "Todas as turmas"
account.filter.void:
  en: "Void"
  pt-BR: "Anuladas"
account.flag.conflict:
  en: "Answers disagree"
  pt-BR: "Respostas diferentes"
account.flag.duplicate:
  en: "Possible duplicate"
  pt-BR: "Possível duplicata"
account.flag.paper:
  en: "On paper"
  pt-BR: "Em papel"
account.response.title:
  en: "Response %{number}"
  pt-BR: "Resposta %{number}"
account.response.void:
  en: "This response is void"
  pt-BR: "Esta resposta foi anulada"
account.response.replaced.title:
  en: "This response was replaced"
  pt-BR: "Esta resposta foi substituída"
account.response.replaced.message:
  en: "The guardian sent a correction, so this one no longer counts."
  pt-BR: "O responsável enviou uma correção, por isso esta não conta mais."
account.response.earlier_terms.title:
  en: "Signed under earlier terms"
  pt-BR: "Assinada com termos anteriores"
account.response.earlier_terms.message:
  en: "The event changed afterwards. This page shows what the guardian saw."
  pt-BR: "O evento mudou depois. Esta página mostra o que o responsável viu."
account.response.paper.title:
  en: "Handed in on paper"
  pt-BR: "Entregue em papel"
account.response.paper.message:
  en: "The signature is on the paper form. Keep it."
  pt-BR: "A assinatura está no formulário impresso. Guarde o papel."
account.comparison.conflict.title:
  en: "These answers disagree"
  pt-BR: "Estas respostas são diferentes"
account.comparison.conflict.message:
  en: "Talk to the family and choose the one that holds. Until then, the child stays off the bus list."
  pt-BR: "Fale com a família e escolha a que vale. Até lá, a criança fica fora da lista do ônibus."
account.comparison.resolved.title:
  en: "You chose the answer that holds"
  pt-BR: "Você escolheu a resposta que vale"
account.comparison.resolved.message:
  en: "Every signed form is kept. A new response reopens the question."
  pt-BR: "Todos os formulários continuam guardados. Se chegar outra resposta, será preciso escolher de novo."
account.comparison.agreeing.title:
  en: "Possible duplicate"
  pt-BR: "Possível duplicata"
account.comparison.agreeing.message:
  en: "These responses agree, so the child appears once on the lists."
  pt-BR: "Estas respostas dizem a mesma coisa, então a criança aparece uma vez só nas listas."
account.comparison.current:
  en: "(shown below)"
  pt-BR: "(detalhes abaixo)"
account.comparison.select:
  en: "This one holds"
  pt-BR: "Vale esta"
account.comparison.undo:
  en: "Undo choice"
  pt-BR: "Desfazer escolha"
account.void.title:
  en: "Void this response"
  pt-BR: "Anular esta resposta"
account.void.message:
  en: "It leaves the counts and the lists, and stays on record with your reason. This cannot be undone."
  pt-BR: "Ela sai das contagens e das listas, mas continua registrada com o motivo. Isso não pode ser desfeito."
account.void.reason:
  en: "Reason"
  pt-BR: "Motivo"
account.void.submit:
  en: "Void response"
  pt-BR: "Anular resposta"

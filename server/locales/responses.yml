_version: 2
response.authorized:
  en: "Authorized"
  pt-BR: "Autorizado"
response.declined:
  en: "Not authorized"
  pt-BR: "Não autorizado"
response.valid:
  en: "Valid"
  pt-BR: "Válida"
response.void:
  en: "Void"
  pt-BR: "Anulada"
response.replaced:
  en: "Replaced"
  pt-BR: "Substituída"
response.source.app:
  en: "App"
  pt-BR: "Aplicativo"
response.source.web:
  en: "Web form"
  pt-BR: "Formulário on-line"
response.source.paper:
  en: "Paper, recorded by the organizer"
  pt-BR: "Em papel, registrada pelo organizador"
csv.file_name:
  en: "Responses"
  pt-BR: "Respostas"
csv.participant:
  en: "Participant"
  pt-BR: "Participante"
csv.class:
  en: "Class"
  pt-BR: "Turma"
csv.answer:
  en: "Answer"
  pt-BR: "Resposta"
csv.status:
  en: "Status"
  pt-BR: "Situação"
csv.transport:
  en: "Transport"
  pt-BR: "Transporte"
csv.guardian:
  en: "Guardian"
  pt-BR: "Responsável"
csv.phone:
  en: "Phone"
  pt-BR: "Telefone"
csv.signed_at:
  en: "Signed at"
  pt-BR: "Assinada em"
csv.source:
  en: "Source"
  pt-BR: "Origem"
csv.receipt:
  en: "Receipt"
  pt-BR: "Comprovante"
csv.terms_version:
  en: "Terms version"
  pt-BR: "Versão dos termos"
csv.void_reason:
  en: "Void reason"
  pt-BR: "Motivo da anulação"

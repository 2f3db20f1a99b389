_version: 2
copy.title:
  en: Receipt %{number}
  pt-BR: Comprovante %{number}
copy.subtitle:
  en: Guardian’s copy
  pt-BR: Via do responsável
copy.answer:
  en: Answer
  pt-BR: Resposta
copy.guardian:
  en: Guardian
  pt-BR: Responsável
copy.phone:
  en: Phone
  pt-BR: Telefone
copy.organizer:
  en: Organizer
  pt-BR: Organização
copy.answers:
  en: Answers
  pt-BR: Respostas
copy.unanswered:
  en: Not answered
  pt-BR: Sem resposta
copy.signature:
  en: Signature
  pt-BR: Assinatura
copy.signature_of:
  en: Signature of %{name}
  pt-BR: Assinatura de %{name}
copy.declaration:
  en: The signer confirmed being an adult and the participant’s parent or legal guardian, and agreed to sign electronically.
  pt-BR: Quem assinou confirmou ser maior de idade e mãe, pai ou responsável legal de quem participa, e concordou em assinar eletronicamente.
copy.terms_version:
  en: Terms version
  pt-BR: Versão dos termos
copy.hash:
  en: Verification code (SHA-256)
  pt-BR: Código de verificação (SHA-256)
copy.void.title:
  en: Void
  pt-BR: Resposta anulada
copy.void.message:
  en: The organizer voided this answer. It no longer counts.
  pt-BR: Quem organiza anulou esta resposta. Ela não vale mais.
copy.replaced.title:
  en: "Void: replaced by a correction"
  pt-BR: "Anulada: substituída por uma correção"
copy.replaced.message:
  en: This answer no longer counts. The correction has its own receipt.
  pt-BR: Esta resposta não vale mais. A correção tem um comprovante próprio.
copy.changed.title:
  en: The event changed after you signed
  pt-BR: O evento mudou depois da sua assinatura
copy.changed.message:
  en: This copy shows what you signed. The event’s page has the current details.
  pt-BR: Esta cópia mostra o que você assinou. Os dados atuais estão na página do evento.
copy.keep_link:
  en: Anyone with this link can see and correct this answer. Keep it to yourself.
  pt-BR: Quem tiver este link pode ver e corrigir esta resposta. Guarde-o só para você.
copy.open_event:
  en: Open the event
  pt-BR: Abrir o evento
copy.print:
  en: Print or save as PDF
  pt-BR: Imprimir ou salvar PDF

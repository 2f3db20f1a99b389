_version: 2
form.event:
  en: Event
  pt-BR: Evento
form.date:
  en: Date
  pt-BR: Data
form.time:
  en: Time
  pt-BR: Horário
form.location:
  en: Place
  pt-BR: Local
form.deadline:
  en: Answer by
  pt-BR: Responda até
form.participant:
  en: Participant
  pt-BR: Participante
form.class:
  en: Class
  pt-BR: Turma
form.transport:
  en: Transport
  pt-BR: Transporte
form.signed_by:
  en: Signed by
  pt-BR: Assinado por
form.signed_at:
  en: Signed at
  pt-BR: Assinado em
form.organized_by:
  en: Organized by %{name}
  pt-BR: Organizado por %{name}
form.open_app:
  en: Open in the app
  pt-BR: Abrir no aplicativo
form.offline:
  en: No connection
  pt-BR: Sem conexão
form.script_required:
  en: Signing needs JavaScript. Reload the page or open the link in another browser.
  pt-BR: Para assinar, é preciso ter o JavaScript ativado. Atualize a página ou abra o link em outro navegador.
form.step:
  en: Step %{number} of 3
  pt-BR: Etapa %{number} de 3
form.continue:
  en: Continue
  pt-BR: Continuar

form.invitation.title:
  en: Invitation
  pt-BR: Convite
form.invitation.open:
  en: View invitation
  pt-BR: Ver convite
form.invitation.zoom:
  en: Zoom in
  pt-BR: Ampliar
form.invitation.description:
  en: Invitation to %{title}
  pt-BR: Convite para %{title}

form.not_found.title:
  en: Event not found
  pt-BR: Evento não encontrado
form.not_found.message:
  en: The link may be incomplete, or the event was deleted. Type the code, or ask the organizer for a new link.
  pt-BR: O link pode estar incompleto ou o evento foi excluído. Digite o código ou peça um novo link a quem organiza.
form.not_found.code:
  en: Event code
  pt-BR: Código do evento
form.not_found.open:
  en: Open
  pt-BR: Abrir

form.closed.title:
  en: Responses closed
  pt-BR: Respostas encerradas
form.closed.message:
  en: If you still need to answer, talk to the organizer.
  pt-BR: Se você ainda precisa responder, fale com quem organiza.
form.closed.unsent:
  en: What you last filled in on this device was not sent.
  pt-BR: O que você preencheu por último neste aparelho não foi enviado.

form.changes.title:
  en: The organizer changed this event
  pt-BR: O evento foi alterado
form.changes.list:
  en: "What changed: %{changedDetails}."
  pt-BR: "O que mudou: %{changedDetails}."
form.changes.message:
  en: Read it again, then continue to send your answer. What you filled in is kept.
  pt-BR: Leia de novo e continue para enviar sua resposta. O que você preencheu está guardado.
form.changes.badge:
  en: Changed
  pt-BR: Mudou

form.unconfirmed.title:
  en: Your answer isn’t confirmed yet
  pt-BR: Sua resposta ainda não foi confirmada
form.unconfirmed.message:
  en: Send it again to get your receipt. It won’t be counted twice.
  pt-BR: Envie de novo para receber o comprovante. Ela não será contada duas vezes.

form.receipts.title:
  en: Your answers on this device
  pt-BR: Suas respostas neste aparelho
form.forget.open:
  en: Forget my answers on this device
  pt-BR: Apagar minhas respostas deste aparelho
form.forget.title:
  en: Forget your answers on this device?
  pt-BR: Apagar suas respostas deste aparelho?
form.forget.message:
  en: Receipts and unsent input for this event leave this browser, and you can no longer correct them here. The organizer keeps the answers you sent.
  pt-BR: Os comprovantes e o que não foi enviado saem deste navegador, e você não poderá mais corrigi-los por aqui. Quem organiza continua com as respostas enviadas.
form.forget.confirm:
  en: Forget
  pt-BR: Apagar

form.correction.notice:
  en: You’re correcting an answer. The earlier one holds until you sign and submit this one.
  pt-BR: Você está corrigindo uma resposta. A anterior continua valendo até você assinar e enviar esta.
form.correction.cancel:
  en: Discard correction
  pt-BR: Descartar correção

form.identity.title:
  en: You and your child
  pt-BR: Você e a criança
form.identity.guardian:
  en: Guardian
  pt-BR: Responsável
form.identity.guardian_name:
  en: Your full name
  pt-BR: Seu nome completo
form.identity.guardian_name_required:
  en: Enter your name
  pt-BR: Informe seu nome
form.identity.phone:
  en: Phone, with area code
  pt-BR: Telefone com DDD
form.identity.phone_required:
  en: Enter your phone number
  pt-BR: Informe seu telefone
form.identity.child:
  en: Participant
  pt-BR: Participante
form.identity.child_name:
  en: Child’s full name
  pt-BR: Nome completo da criança ou adolescente
form.identity.child_name_required:
  en: Enter the child’s name
  pt-BR: Informe o nome de quem vai participar
form.identity.class_required:
  en: Choose the class
  pt-BR: Escolha a turma

form.decision.title:
  en: Your answer
  pt-BR: Sua resposta
form.decision.required:
  en: Choose one of the two answers
  pt-BR: Escolha uma das duas respostas
form.decision.decline_note:
  en: This answer also needs your signature, so that the organizer knows it came from you.
  pt-BR: Esta resposta também precisa da sua assinatura, para confirmar que a decisão é sua.
form.decision.transport_required:
  en: Choose the transport
  pt-BR: Escolha o transporte
form.decision.optional:
  en: (optional)
  pt-BR: (opcional)
form.decision.clear_answer:
  en: Clear answer
  pt-BR: Limpar resposta
form.decision.answer_required:
  en: Answer this question
  pt-BR: Responda a esta pergunta
form.decision.answer_too_long:
  en: Use at most 500 characters
  pt-BR: Use no máximo 500 caracteres

form.signature.title:
  en: Review and sign
  pt-BR: Revise e assine
form.signature.change:
  en: Change
  pt-BR: Alterar
form.signature.read_all:
  en: Read all
  pt-BR: Ler tudo
form.signature.read_less:
  en: Show less
  pt-BR: Ver menos
form.signature.label:
  en: Your signature
  pt-BR: Sua assinatura
form.signature.open:
  en: Tap to sign
  pt-BR: Toque para assinar
form.signature.edit:
  en: Signed. Edit the signature of
  pt-BR: Assinado. Alterar a assinatura de
form.signature.clear:
  en: Clear
  pt-BR: Limpar
form.signature.required:
  en: Signature required
  pt-BR: Assinatura obrigatória
form.signature.paper:
  en: Can’t draw a signature? Ask the organizer for a paper form.
  pt-BR: Não consegue assinar na tela? Peça o formulário em papel a quem organiza.
form.signature.adult:
  en: I am an adult and %{givenName}’s parent or legal guardian.
  pt-BR: Sou maior de idade e mãe, pai ou responsável legal de %{givenName}.
form.signature.adult_required:
  en: Confirm that you are the adult guardian
  pt-BR: Confirme que você é maior de idade e responsável
form.signature.consent:
  en: I agree to sign electronically and to share these details with the organizer for this event.
  pt-BR: Concordo em assinar eletronicamente e em enviar estes dados a quem organiza, para este evento.

form.pad.instruction:
  en: Sign above the line
  pt-BR: Assine acima da linha
form.pad.label:
  en: Signature pad.
  pt-BR: Área de assinatura.
form.pad.rotate:
  en: Turn your phone sideways for more room.
  pt-BR: Vire o celular de lado para ter mais espaço.
form.pad.done:
  en: Done
  pt-BR: Pronto

form.receipt.subtitle:
  en: The organizer has your answer.
  pt-BR: Sua resposta foi enviada a quem organiza.
form.receipt.number:
  en: Receipt number
  pt-BR: Número do comprovante
form.receipt.copy:
  en: Save a copy
  pt-BR: Salvar cópia
form.receipt.correct:
  en: Correct
  pt-BR: Corrigir
form.receipt.correct_label:
  en: Correct this answer
  pt-BR: Corrigir esta resposta

form.permission.terms:
  en: Terms
  pt-BR: Termos da autorização
form.permission.prompt:
  en: Do you authorize %{givenName} to take part?
  pt-BR: Você autoriza %{givenName} a participar?
form.permission.choice_yes:
  en: I authorize
  pt-BR: Autorizo
form.permission.choice_no:
  en: I do not authorize
  pt-BR: Não autorizo
form.permission.summary_yes:
  en: I authorize %{participantName}
  pt-BR: Autorizo %{participantName}
form.permission.summary_no:
  en: I do not authorize %{participantName}
  pt-BR: Não autorizo %{participantName}
form.permission.receipt_yes:
  en: You authorized %{receiptGivenName}
  pt-BR: Você autorizou %{receiptGivenName}
form.permission.receipt_no:
  en: You did not authorize %{receiptGivenName}
  pt-BR: Você não autorizou %{receiptGivenName}
form.permission.status_yes:
  en: Authorized
  pt-BR: Autorizado
form.permission.status_no:
  en: Not authorized
  pt-BR: Não autorizado

form.waiver.terms:
  en: Waiver terms
  pt-BR: Texto do termo
form.waiver.prompt:
  en: Do you accept this waiver for %{givenName}?
  pt-BR: Você aceita este termo em nome de %{givenName}?
form.waiver.choice_yes:
  en: I accept
  pt-BR: Aceito
form.waiver.choice_no:
  en: I do not accept
  pt-BR: Não aceito
form.waiver.summary_yes:
  en: I accept the waiver for %{participantName}
  pt-BR: Aceito o termo em nome de %{participantName}
form.waiver.summary_no:
  en: I do not accept the waiver for %{participantName}
  pt-BR: Não aceito o termo em nome de %{participantName}
form.waiver.receipt_yes:
  en: You accepted the waiver for %{receiptGivenName}
  pt-BR: Você aceitou o termo em nome de %{receiptGivenName}
form.waiver.receipt_no:
  en: You did not accept the waiver for %{receiptGivenName}
  pt-BR: Você não aceitou o termo em nome de %{receiptGivenName}
form.waiver.status_yes:
  en: Accepted
  pt-BR: Aceito
form.waiver.status_no:
  en: Not accepted
  pt-BR: Não aceito

# The script chooses among these. SCRIPT_MESSAGE_NAMES lists them for the page.
form.script.fill_form:
  en: Fill form
  pt-BR: Preencher formulário
form.script.resume_form:
  en: Continue the form
  pt-BR: Continuar preenchendo
form.script.add_child:
  en: Add another child
  pt-BR: Adicionar outra criança
form.script.submit:
  en: Submit
  pt-BR: Enviar
form.script.submitting:
  en: Submitting…
  pt-BR: Enviando…
form.script.resend:
  en: Send again
  pt-BR: Enviar de novo
form.script.retry:
  en: Retry
  pt-BR: Tentar de novo
form.script.invalid:
  en: Check this field
  pt-BR: Confira este campo
form.script.too_short:
  en: Use at least 2 letters
  pt-BR: Use pelo menos 2 letras
form.script.too_long:
  en: Use at most 100 characters
  pt-BR: Use no máximo 100 caracteres
form.script.invalid_phone:
  en: Enter a Brazilian phone number, such as (11) 91234-5678
  pt-BR: Informe um telefone do Brasil, como (11) 91234-5678
form.script.missing_area_code:
  en: Add the area code (DDD) before the number
  pt-BR: Falta o DDD antes do número
form.script.not_an_option:
  en: The options have changed. Choose again
  pt-BR: As opções mudaram. Escolha de novo
form.script.signature_too_short:
  en: "Signature required. This one is too short: write your whole name"
  pt-BR: "Assinatura obrigatória. Esta ficou muito curta: escreva seu nome inteiro"
form.script.invalid_media:
  en: We couldn’t read the signature. Clear it and sign again
  pt-BR: Não foi possível ler a assinatura. Limpe e assine de novo
form.script.timeout:
  en: The server took too long to reply. Your answer isn’t confirmed yet. Retrying won’t count it twice.
  pt-BR: O servidor demorou demais. Sua resposta ainda não foi confirmada. Tente de novo. Ela não será contada duas vezes.
form.script.network_error:
  en: The connection dropped. Your answer isn’t confirmed yet. Retrying won’t count it twice.
  pt-BR: A conexão caiu. Sua resposta ainda não foi confirmada. Tente de novo. Ela não será contada duas vezes.
form.script.upload_failed:
  en: We couldn’t send your signature. Nothing you filled in is lost.
  pt-BR: Não foi possível enviar sua assinatura. Nada do que você preencheu foi perdido.
form.script.unavailable:
  en: Something went wrong on our side. Nothing you filled in is lost.
  pt-BR: Algo deu errado do nosso lado. Nada do que você preencheu foi perdido.
form.script.rate_limited:
  en: Too many attempts from this network. Try again in a minute.
  pt-BR: Muitas tentativas a partir desta rede. Tente de novo em um minuto.
form.script.rate_limited_minutes:
  en: Too many attempts from this network. Try again in %{minutes} minutes.
  pt-BR: Muitas tentativas a partir desta rede. Tente de novo em %{minutes} minutos.
form.script.limit_reached:
  en: This event can’t take more answers. Talk to the organizer.
  pt-BR: Este evento atingiu o limite de respostas. Fale com quem organiza.
form.script.correction_unavailable:
  en: The answer you’re correcting no longer counts. Retry to send this as a new answer.
  pt-BR: A resposta que você está corrigindo não vale mais. Tente de novo para enviar esta como uma nova resposta.
form.script.detail_kind:
  en: type of form
  pt-BR: tipo de formulário
form.script.detail_title:
  en: title
  pt-BR: título
form.script.detail_date:
  en: date
  pt-BR: data
form.script.detail_time:
  en: time
  pt-BR: horário
form.script.detail_location:
  en: place
  pt-BR: local
form.script.detail_terms:
  en: terms
  pt-BR: termos
form.script.detail_transport:
  en: transport options
  pt-BR: opções de transporte
form.script.detail_questions:
  en: questions
  pt-BR: perguntas

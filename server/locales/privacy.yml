_version: 2
privacy.introduction:
  en: What Pode Ir keeps, who sees it and for how long.
  pt-BR: O que o Pode Ir guarda, quem vê e por quanto tempo.

privacy.kept.title:
  en: What is kept when you sign
  pt-BR: O que fica guardado quando você assina
privacy.kept.people:
  en: Your name and phone, and the participant’s name and class.
  pt-BR: Seu nome e telefone, e o nome e a turma de quem participa.
privacy.kept.answer:
  en: Your decision, the transport, your answers to the organizer’s questions, the image of your signature and the terms you signed.
  pt-BR: Sua decisão, o transporte, suas respostas às perguntas, a imagem da sua assinatura e os termos que você assinou.
privacy.kept.evidence:
  en: "As evidence of the signature: its date and time, your IP address and the name and version of your browser or app."
  pt-BR: "Como prova da assinatura: a data e a hora, seu endereço IP e o nome e a versão do navegador ou aplicativo."
privacy.kept.roster:
  en: The organizer may also enter a list of participants’ names and classes, and answers given on paper.
  pt-BR: Quem organiza também pode cadastrar uma lista com nomes e turmas dos participantes e respostas entregues em papel.

privacy.access.title:
  en: Who sees it
  pt-BR: Quem vê
privacy.access.organizer:
  en: The event’s organizer, who can print or export the forms and lists. Those files are then in the organizer’s care.
  pt-BR: Quem organiza o evento, que pode imprimir ou exportar os formulários e as listas. Esses arquivos ficam sob a responsabilidade dessa pessoa.
privacy.access.copy:
  en: Anyone you give the link to your copy.
  pt-BR: Quem receber de você o link da sua cópia.
privacy.access.families:
  en: Other families see only the event, never your answer.
  pt-BR: As outras famílias veem apenas o evento, nunca a sua resposta.
privacy.access.operator:
  en: Whoever runs this server can access its database. The pages have no advertising or tracking and load nothing from other companies.
  pt-BR: Quem administra este servidor tem acesso ao banco de dados. As páginas não têm publicidade nem rastreamento e não carregam nada de outras empresas.

privacy.retention.title:
  en: For how long
  pt-BR: Por quanto tempo
privacy.retention.responses:
  en: Until the organizer deletes the event or their account. Answers don’t expire by themselves.
  pt-BR: Até quem organiza excluir o evento ou a própria conta. As respostas não são apagadas automaticamente.
privacy.retention.void:
  en: A corrected or voided answer stays, marked as void, until the organizer erases it.
  pt-BR: Uma resposta corrigida ou anulada continua guardada, marcada como anulada, até quem organiza apagá-la.
privacy.retention.erasure:
  en: Deleted data is out of reach at once, and gone from the server’s database file within a day.
  pt-BR: Dados excluídos ficam inacessíveis na hora e somem do banco de dados do servidor em até um dia.
privacy.retention.uploads:
  en: A signature whose form was not completed is deleted after an hour.
  pt-BR: A assinatura de um formulário que não foi concluído é excluída depois de uma hora.
privacy.retention.backups:
  en: This server makes a daily backup and keeps it for %{days} days. Deleted data remains in the backups for that long.
  pt-BR: Este servidor faz uma cópia de segurança por dia e a guarda por %{days} dias. Dados excluídos continuam nessas cópias durante esse prazo.
privacy.retention.backups_one_day:
  en: This server makes a daily backup and keeps it for one day. Deleted data remains in the backup for that long.
  pt-BR: Este servidor faz uma cópia de segurança por dia e a guarda por um dia. Dados excluídos continuam nessa cópia durante esse prazo.
privacy.retention.no_backups:
  en: This server makes no automatic backups.
  pt-BR: Este servidor não faz cópias de segurança automáticas.

privacy.device.title:
  en: On your device
  pt-BR: No seu aparelho
privacy.device.browser:
  en: The form sets no cookies. Your browser keeps an unsent form for 7 days and your receipts, with their answers, for 180 days, and drops them at your next visit after that. “Forget my answers on this device”, on the event’s page, removes them at once.
  pt-BR: O formulário não usa cookies. Seu navegador guarda um formulário não enviado por 7 dias e seus comprovantes, com as respostas, por 180 dias, e os descarta na primeira visita depois disso. Para removê-los antes, toque em “Apagar minhas respostas deste aparelho”, na página do evento.
privacy.device.app:
  en: The app remembers your name, phone, recent events and receipts until you clear them in the Sign tab. When it crashes, it sends a technical report, without names, phones or answers, to Google’s Firebase Crashlytics.
  pt-BR: O aplicativo lembra seu nome, telefone, eventos recentes e comprovantes até você limpá-los na aba Assinar. Se ele falhar, envia um relatório técnico, sem nomes, telefones ou respostas, ao Firebase Crashlytics, do Google.

privacy.organizers.title:
  en: If you organize events
  pt-BR: Se você organiza eventos
privacy.organizers.account:
  en: Your account holds your e-mail, your name, your events, any linked sign-in provider and a coded form of the IP addresses you signed in from. Families see your name, never your e-mail. On the web, one cookie keeps you signed in for up to %{days} days. Deleting the account deletes its events and answers.
  pt-BR: Sua conta guarda seu e-mail, seu nome, seus eventos, os provedores de login vinculados e uma forma codificada dos endereços IP de onde você entrou. As famílias veem seu nome, nunca seu e-mail. No site, um cookie mantém sua sessão por até %{days} dias. Excluir a conta exclui também os eventos e as respostas.

privacy.rights.title:
  en: Correcting or erasing your data
  pt-BR: Como corrigir ou apagar seus dados
privacy.rights.message:
  en: While the event takes responses, you can correct your answer from its receipt. To have it erased, give the organizer your receipt number.
  pt-BR: Enquanto o evento aceitar respostas, você pode corrigir a sua pelo comprovante. Para apagá-la, informe o número do comprovante a quem organiza.
privacy.rights.contact:
  en: "Privacy contact for this server: %{contact}"
  pt-BR: "Contato de privacidade deste servidor: %{contact}"

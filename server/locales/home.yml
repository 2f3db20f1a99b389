_version: 2
home.title:
  en: "Permission slips, signed in minutes"
  pt-BR: "Autorizações assinadas em minutos"
home.description:
  en: "Send one link to the families. They sign on their phones, with no app and no account, and you leave with the attendance and bus lists ready."
  pt-BR: "Mande um link para as famílias. Elas assinam pelo celular, sem aplicativo e sem cadastro, e você sai com a lista de presença e a do ônibus prontas."
home.my_events:
  en: "My events"
  pt-BR: "Meus eventos"
home.family.title:
  en: "Here to sign?"
  pt-BR: "Veio assinar?"
home.family.message:
  en: "Type the invitation’s code, or paste its link."
  pt-BR: "Digite o código do convite ou cole o link."
home.family.code:
  en: "Event code or link"
  pt-BR: "Código ou link do evento"
home.family.open:
  en: "Open event"
  pt-BR: "Abrir evento"
home.family.privacy:
  en: "Other families never see your answer."
  pt-BR: "As outras famílias não veem a sua resposta."
home.organizer.title:
  en: "Organizing an event?"
  pt-BR: "Está organizando um evento?"
home.organizer.open:
  en: "Open my events"
  pt-BR: "Abrir meus eventos"
home.steps:
  en: "How it works"
  pt-BR: "Como funciona"
home.step.create.title:
  en: "Create the form"
  pt-BR: "Crie a autorização"
home.step.create.message:
  en: "In the app, add the date, place, transport options and terms, or start from a template."
  pt-BR: "No aplicativo, informe data, local, transporte e termos, ou comece por um modelo."
home.step.sign.title:
  en: "Families sign"
  pt-BR: "As famílias assinam"
home.step.sign.message:
  en: "The link opens in any browser. Guardians sign with a finger and keep a copy."
  pt-BR: "O link abre em qualquer navegador. O responsável assina com o dedo e fica com uma cópia."
home.step.follow.title:
  en: "See who is missing"
  pt-BR: "Veja quem falta"
home.step.follow.message:
  en: "Paste the class list and watch the answers arrive, on your phone or here."
  pt-BR: "Cole a lista da turma e acompanhe as respostas chegando, no celular ou por aqui."
home.step.leave.title:
  en: "Leave with the lists"
  pt-BR: "Saia com as listas"
home.step.leave.message:
  en: "Signed forms, attendance and bus lists as PDFs, and every answer in a spreadsheet."
  pt-BR: "Autorizações, lista de presença e lista do ônibus em PDF, e todas as respostas em planilha."

// The Interpersonal Effectiveness questions of the daily quiz.
import type { QuizQuestion } from '@/types/quiz';

export const interpersonalQuestions: QuizQuestion[] = [
  {
    id: 'opening-line-about-the-dishes',
    module: 'interpersonal',
    skillId: 'dear-man',
    scenario:
      'Ffion wants her housemate to do his share of the washing-up. She is starting her DEAR MAN with Describe. Which opening fits?',
    options: [
      '"I feel like you don\'t respect our home."',
      '"I\'ve done the dishes on the last five nights."',
      '"Could you please wash up every other night from now on?"',
      '"I\'m getting really worn down by the dishes."',
    ],
    correctIndex: 1,
    explanation:
      'Describe sets out facts that both people could agree on, so the talk starts on shared ground. Her feelings and her request matter, and they come next, under Express and Assert.',
  },
  {
    id: 'hinting-for-a-day-off',
    module: 'interpersonal',
    skillId: 'dear-man',
    scenario:
      'Arjun tells his manager that he has worked three weekends running and is very tired. She says, "Poor you," and nothing changes. Which part of DEAR MAN would most help now?',
    options: [
      'Express: say more about how drained he is',
      'Assert: ask outright for next weekend off',
      'Negotiate: offer to meet her halfway',
      'Describe: give the exact dates that he worked',
    ],
    correctIndex: 1,
    explanation:
      'Arjun has described and expressed, but he has not yet asked. Other people cannot be relied on to turn a hint into a request, however strong it is. There is nothing to negotiate until he says what he wants.',
  },
  {
    id: 'sidetracked-over-a-loan',
    module: 'interpersonal',
    skillId: 'dear-man',
    scenario:
      'Lorna asks her brother to repay the money that she lent him. He answers, "Well, you missed my birthday." How does she stay mindful, in the DEAR MAN sense?',
    options: [
      '"I notice that you change the subject a lot."',
      '"I\'m sorry. Let me explain what happened that day."',
      '"You sound hurt. Let\'s leave the money for now."',
      '"We can come to that. When can you pay me back?"',
    ],
    correctIndex: 3,
    explanation:
      'Staying mindful means keeping hold of your goal and calmly returning to it. Explaining about the birthday, or remarking on his tactics, follows him on to a different subject.',
  },
  {
    id: 'landlord-says-not-this-month',
    module: 'interpersonal',
    skillId: 'dear-man',
    scenario:
      "Kofi has asked his landlord, clearly and more than once, to replace the worn carpets. The landlord says that he really can't afford to do the whole flat this month. What would Negotiate sound like?",
    options: [
      '"What could you manage? The hall now, perhaps?"',
      '"I understand. Please forget that I mentioned it."',
      '"Then I may have to think about moving out."',
      '"As I\'ve said, I\'d like the whole flat done."',
    ],
    correctIndex: 0,
    explanation:
      'To negotiate is to offer another route, or to invite the other person to suggest one. Repeating the request helps when someone is dodging it, but it cannot get past a real limit.',
  },
  {
    id: 'girlfriend-wants-more-time',
    module: 'interpersonal',
    skillId: 'give',
    scenario:
      "Nell's girlfriend is upset that they have had so little time together. Nell cares most about staying close, and already has her answer ready. What does the I in GIVE ask of her?",
    options: [
      'To come in early and offer a solution',
      'To insist gently on her own side',
      'To face her and hear her out',
      'To use "I" statements in her reply',
    ],
    correctIndex: 2,
    explanation:
      'The I stands for acting interested: listening to the end without cutting in. Even a good solution, offered too soon, can tell someone that you were only waiting for your turn.',
  },
  {
    id: 'asking-gran-to-skip-the-sweets',
    module: 'interpersonal',
    skillId: 'give',
    scenario:
      'Daniel wants his mother to stop giving the children sweets before tea, and he wants to stay on warm terms with her. Which wording follows GIVE?',
    options: [
      '"I\'m sure a caring gran would want what\'s best for them."',
      '"I\'d hate for us to have to visit less because of this."',
      '"I say this with love, but you do rather spoil them."',
      '"I know you love treating them. Could it be after tea?"',
    ],
    correctIndex: 3,
    explanation:
      "GIVE leaves out attacks, threats and judgements, and shows that you see the other person's side. A soft voice does not make a threat or a guilt trip gentle.",
  },
  {
    id: 'excuse-for-missing-the-trip',
    module: 'interpersonal',
    skillId: 'fast',
    scenario:
      'Shona does not want to go on a costly weekend away with friends. She is tempted to say that her mother is ill. Which reply keeps to FAST?',
    options: [
      "\"I'm so sorry, I'm hopeless, please don't hate me.\"",
      '"All right, if everyone else is keen, count me in."',
      '"It\'s more than I want to spend, so I\'ll pass."',
      '"I think I might be working that weekend."',
    ],
    correctIndex: 2,
    explanation:
      "FAST protects self-respect: be fair, do not over-apologise, stick to your values and be truthful. A small fib would spare Shona a moment's awkwardness, but it tends to leave her thinking less of herself.",
  },
  {
    id: 'asked-to-fudge-a-timesheet',
    module: 'interpersonal',
    skillId: 'fast',
    scenario:
      'A workmate whom Ibrahim likes asks him to sign off hours that she did not work. Honesty matters a great deal to him. Which response uses FAST?',
    options: [
      'Refusing, and telling her what it says about her character',
      "Signing this once, while saying that he's uneasy",
      "Saying that the system won't allow him to do it",
      'Declining politely, with no apology for his reasons',
    ],
    correctIndex: 3,
    explanation:
      'Sticking to your values needs neither an apology nor a cover story. Blaming the system would be untruthful, and a lecture would forget the F, which is being fair to her as well as to himself.',
  },
  {
    id: 'faulty-laptop-refund',
    module: 'interpersonal',
    skillId: 'clarifying-priorities',
    scenario:
      'Sergei is returning a faulty laptop to a chain store. He needs the money back this week, and is unlikely to meet the assistant again. Which priority should lead?',
    options: [
      'All three, in exactly equal measure',
      'The relationship, using GIVE',
      'His self-respect, using FAST',
      'His objective, using DEAR MAN',
    ],
    correctIndex: 3,
    explanation:
      'Every exchange involves a goal, a relationship and self-respect, and their order changes with the situation. Here the refund matters most. Sergei can be courteous without making being liked his aim.',
  },
  {
    id: 'speaking-up-about-a-joke',
    module: 'interpersonal',
    skillId: 'clarifying-priorities',
    scenario:
      "An acquaintance makes a demeaning joke about Maya's faith. She doubts that he will change and does not need him to like her, but knows that she will feel bad if she stays silent. What is her priority?",
    options: [
      'Winning over the others there',
      'Protecting the relationship',
      'Keeping her self-respect',
      'Getting him to stop',
    ],
    correctIndex: 2,
    explanation:
      'When the main question is how you will feel about yourself afterwards, self-respect leads. That means Maya succeeds by speaking up in a way that she is proud of, even if he carries on as before.',
  },
  {
    id: 'favour-from-a-stretched-friend',
    module: 'interpersonal',
    skillId: 'how-firmly-to-ask',
    scenario:
      'Connor would like help putting up shelves, though he could manage alone. The friend he has in mind has a newborn and has done him two favours lately. How firmly should he ask?',
    options: [
      'Lightly or not at all, and ready for a no',
      "Firmly, since it's good assertiveness practice",
      'Lightly at first, then pressing if refused',
      'Firmly, but with plenty of warmth and thanks',
    ],
    correctIndex: 0,
    explanation:
      "How hard to push depends on things such as need, timing, the other person's capacity and the balance of favours. Here they all point to a light touch. Being skilful is not the same as being firm every time.",
  },
  {
    id: 'no-heating-in-january',
    module: 'interpersonal',
    skillId: 'how-firmly-to-ask',
    scenario:
      "Amina's heating has been broken for a week in January. Repairs are the letting agent's job, her rent is paid, and she has the dates written down. How strongly should she ask?",
    options: [
      'Tentatively, to keep the agent on her side',
      'By mentioning how cold the flat has been',
      'Firmly, and again if she is put off',
      'Clearly, once, and then accept the answer',
    ],
    correctIndex: 2,
    explanation:
      "Her need is urgent, she is within her rights, she is prepared and it is the agent's job. With so much on her side, it fits to ask firmly and to persist. Taking the first no would suit a much weaker case.",
  },
  {
    id: 'school-fair-again',
    module: 'interpersonal',
    skillId: 'saying-no',
    scenario:
      'Helen is asked to run the school fair for a fourth year. She has neither the time nor the wish to, and has made up her mind. Which reply is most skilful?',
    options: [
      '"Thanks for asking. I won\'t be doing it this year."',
      '"I\'d rather not, unless you can\'t find anyone else."',
      '"It\'s a bit unfair that it falls to me again."',
      '"I\'m not sure that I can. Let me see how things go."',
    ],
    correctIndex: 0,
    explanation:
      'A clear, friendly no lets everyone move on. A maybe feels kinder in the moment, but it invites another round of asking and leaves the school less time to find someone.',
  },
  {
    id: 'guilt-after-refusing-the-car',
    module: 'interpersonal',
    skillId: 'saying-no',
    scenario:
      'Tunde thought it over and told his cousin, kindly, that he could not lend him the car. His cousin looked disappointed, and now Tunde feels guilty. What is the skilful next step?',
    options: [
      'Offer a bigger favour to make up for saying no',
      'Go back and explain, so that his cousin agrees',
      'Let the answer stand, though it feels bad',
      'Take the guilt as a sign that he should reconsider',
    ],
    correctIndex: 2,
    explanation:
      "Guilt often follows a no, especially when you are new to saying it, and it does not prove that you did wrong. His cousin is allowed to be disappointed. A refusal does not need the other person's agreement.",
  },
  {
    id: 'they-should-just-know',
    module: 'interpersonal',
    skillId: 'interpersonal-myths',
    scenario:
      'Bethan is hurt that her wife has not offered to come to a hospital appointment. She thinks, "If she loved me, I wouldn\'t have to ask." Which thought loosens this myth?',
    options: [
      '"She\'ll realise if I go a bit quiet."',
      '"If I do ask, then she has to say yes."',
      '"I should be able to cope by myself."',
      '"Even loving people can\'t read minds."',
    ],
    correctIndex: 3,
    explanation:
      'The belief that love means knowing without being told turns every unspoken wish into a test. Asking gives her wife a chance to show up. It is just as much a myth that Bethan should need nobody, or that asking earns a yes.',
  },
  {
    id: 'script-vanishes-in-the-room',
    module: 'interpersonal',
    skillId: 'what-gets-in-the-way',
    scenario:
      'Olga knows just what to say to her doctor and says it well in practice. In the surgery, she is flooded with anxiety and mumbles that everything is fine. What is mainly in her way?',
    options: [
      'A gap in her asking skills',
      'Strong emotion in the moment',
      'Not knowing what she wants',
      'A doctor who holds all the power',
    ],
    correctIndex: 1,
    explanation:
      'Olga has the words and the goal, and anxiety cuts her off from them. More work on the script would miss the cause. Paced breathing beforehand, or a note to hand over, is more likely to help.',
  },
  {
    id: 'pay-freeze',
    module: 'interpersonal',
    skillId: 'what-gets-in-the-way',
    scenario:
      'Malik asks for a pay rise calmly, with good evidence, at a good time. His manager agrees that he deserves it, but all pay is frozen by head office. What best explains the no?',
    options: [
      'He gave up before repeating himself enough',
      'The situation was stronger than any skill',
      'He could have appeared more confident',
      "He may have doubted, deep down, that he'd earned it",
    ],
    correctIndex: 1,
    explanation:
      'Sometimes you do everything well and the other person still cannot say yes. Seeing that saves Malik from hunting for a fault in himself. He might ask when the freeze ends, or what else is possible.',
  },
  {
    id: 'friend-fails-driving-test',
    module: 'interpersonal',
    skillId: 'validating-others',
    scenario:
      'Erica\'s friend has failed his driving test for the third time and says, "I\'m so disappointed." Which reply is validating?',
    options: [
      '"Of course you are, after all that work."',
      '"Would a different instructor help?"',
      '"Don\'t worry, you\'re bound to pass next time."',
      '"At least you know what to expect now."',
    ],
    correctIndex: 0,
    explanation:
      'Validation shows that a feeling makes sense. Reassurance and advice are kindly meant, but they hurry a person out of the feeling, and usually land better once someone feels heard.',
  },
  {
    id: 'teenager-and-the-party',
    module: 'interpersonal',
    skillId: 'validating-others',
    scenario:
      "Victor's 14-year-old is furious that she isn't allowed to go to an all-night party. He is not going to change his mind. How can he validate her?",
    options: [
      '"It\'s rotten to miss it when your friends are going."',
      '"You\'re right, I\'m probably being much too strict."',
      '"I understand, but you\'ll thank me when you\'re older."',
      '"There will be lots of other parties, I promise you."',
    ],
    correctIndex: 0,
    explanation:
      'You can validate a feeling without agreeing or giving way. Victor names what is true, that missing out hurts, and keeps his decision. "I understand, but" tends to wipe out the understanding.',
  },
  {
    id: 'colleague-sure-of-the-sack',
    module: 'interpersonal',
    skillId: 'validating-others',
    scenario:
      'After one small error, Aisha\'s colleague is panicking and says, "They\'re going to sack me." Aisha thinks that is very unlikely. What is there to validate?',
    options: [
      'How frightening a slip is when the job matters to him',
      "His talent, by saying that he's the best on the team",
      'His view that he may well be dismissed because of it',
      'Nothing yet, until he has checked the facts properly',
    ],
    correctIndex: 0,
    explanation:
      'Validate what is valid: his fear is real and understandable, even though his forecast is probably wrong. Agreeing with the forecast would feed the panic, and praise skips over what he feels.',
  },
  {
    id: 'upset-over-a-cancelled-visit',
    module: 'interpersonal',
    skillId: 'self-validation',
    scenario:
      'Edith, 81, is tearful when her grandson cancels a visit. She tells herself, "Silly old woman, he\'s busy." What would self-validation sound like?',
    options: [
      '"I\'m a strong person, and I\'ll soon perk up."',
      '"He\'s thoughtless, and I have a right to say so."',
      '"I\'d looked forward to it, so no wonder I\'m sad."',
      '"I\'m lucky, really. Some people have nobody at all."',
    ],
    correctIndex: 2,
    explanation:
      'Self-validation names the feeling and sees why it makes sense. It needs nobody to be in the wrong. Counting her blessings just now would be a politer way of saying that she should not feel it.',
  },
  {
    id: 'flinching-at-raised-voices',
    module: 'interpersonal',
    skillId: 'self-validation',
    scenario:
      'Marek grew up with a lot of shouting. When his friendly in-laws debate loudly over dinner, he tenses up, then feels foolish. Which thought is self-validating and accurate?',
    options: [
      '"If I feel under threat, they must be threatening."',
      '"That was years ago, and I can rise above it now."',
      '"Given my past, this makes sense, though I\'m safe here."',
      '"I\'m too jumpy, and I need to toughen up a bit."',
    ],
    correctIndex: 2,
    explanation:
      'A reaction can make sense because of your history even when it does not fit the present. Marek can honour the feeling without treating it as proof of danger, or as something that he should have outgrown.',
  },
  {
    id: 'exhaustion-brushed-off',
    module: 'interpersonal',
    skillId: 'recovering-from-invalidation',
    scenario:
      'Renee tells a friend about months of exhaustion, and he says, "Everyone\'s tired. You\'re overthinking it." She goes home doubting herself. What would help her recover?',
    options: [
      'Pressing her case until he admits that he was wrong',
      'Deferring to him, as outsiders see things more clearly',
      'Going over the facts with someone who listens well',
      "Telling herself that his remark didn't really hurt",
    ],
    correctIndex: 2,
    explanation:
      "After being dismissed, it helps to check what you know, with support, and to admit that it stung. Renee's exhaustion is real whether or not her friend comes round, and it is worth taking to a doctor.",
  },
  {
    id: 'harsh-tutor-with-a-point',
    module: 'interpersonal',
    skillId: 'recovering-from-invalidation',
    scenario:
      'Felix\'s tutor says, "You\'re too sensitive, and the essay was late anyway." It was late. He is also hurt by how she mocked it in class. What is the balanced response?',
    options: [
      'Accept that she has a point, and drop his complaint',
      'Own the missed deadline, and stand by his hurt',
      'Reject all of it, since she was invalidating',
      'Work on being less affected by what people say',
    ],
    correctIndex: 1,
    explanation:
      'Recovering from invalidation means sorting what is true from what is not. Felix can admit to the part that he got wrong without giving up the rest. One fair point does not cancel his feelings.',
  },
  {
    id: 'best-friend-forgets',
    module: 'interpersonal',
    skillId: 'dialectical-thinking',
    scenario:
      'Camille\'s closest friend, loyal for years, forgot to ask about her operation. Camille swings between "She doesn\'t care" and "I\'m making a fuss." Which thought is dialectical?',
    options: [
      '"She let me down, and it doesn\'t matter."',
      '"She loves me, and she let me down."',
      '"Time will tell which one is true."',
      '"She probably cares a medium amount."',
    ],
    correctIndex: 1,
    explanation:
      'Dialectical thinking lets two things that seem opposed both be fully true. It is not a watered-down average, and it does not need one side to win.',
  },
  {
    id: 'siblings-disagree-about-care',
    module: 'interpersonal',
    skillId: 'dialectical-thinking',
    scenario:
      'Nikos wants his frail father to move somewhere safer. His sister says that Dad needs his independence. They have had the same argument for weeks. Which question is dialectical?',
    options: [
      '"Who could tell us which of us is right?"',
      '"How can I put my side so that she gets it?"',
      '"Should I give way to keep the peace?"',
      '"What is she seeing that I\'m leaving out?"',
    ],
    correctIndex: 3,
    explanation:
      'A dialectical stance looks for the truth in the other position. Safety and independence both matter, and a good plan is likely to need some of each. Finding a referee or giving in keeps it a contest.',
  },
  {
    id: 'new-town-no-friends',
    module: 'interpersonal',
    skillId: 'finding-friends',
    scenario:
      'Six months after moving to a new town, Thandi works from home and knows nobody. She loves singing. Which plan gives friendship the best chance?',
    options: [
      'Staying open and letting it happen',
      'Trying a different big event each month',
      'Going to the same choir every week',
      'Building up her confidence at home first',
    ],
    correctIndex: 2,
    explanation:
      'Friendships tend to grow from seeing the same people often and having something in common. One-off events offer more faces, but little chance for any of them to become familiar.',
  },
  {
    id: 'first-coffee-with-a-classmate',
    module: 'interpersonal',
    skillId: 'finding-friends',
    scenario:
      'Adam is having a first coffee with someone from his evening class, and badly wants it to become a friendship. How much should he share about himself?',
    options: [
      'His hardest times, to build closeness quickly',
      'About as much as the other person does',
      'Next to nothing, while asking lots of questions',
      'Whatever makes the two of them seem alike',
    ],
    correctIndex: 1,
    explanation:
      'Closeness usually builds in turns, with each person opening up a little at a time. Telling everything at once can overwhelm a new acquaintance, and only asking questions gives them nobody to get to know.',
  },
  {
    id: 'break-at-a-training-day',
    module: 'interpersonal',
    skillId: 'joining-conversations',
    scenario:
      'At a training day, Sofia knows nobody and would like to join a conversation during the break. Which group is likely to be the easiest?',
    options: [
      'Three people standing loosely and glancing about',
      'Two people leaning close and speaking quietly',
      'Four people in a tight ring, laughing warmly together',
      'Two people going through a document line by line',
    ],
    correctIndex: 0,
    explanation:
      'An open group has gaps in it, and its members look around now and then. A tight, laughing circle may look more fun, but it is harder to enter, and that has nothing to do with Sofia.',
  },
  {
    id: 'quiet-husband-at-dinner',
    module: 'interpersonal',
    skillId: 'mindfulness-of-others',
    scenario:
      "After thirty happy years of marriage, Yolanda is sure that her husband's silence at dinner means he is annoyed with her. What would mindfulness of others look like?",
    options: [
      'Asking him softly why he is so annoyed with her',
      'Apologising, in case she has done something',
      'Trusting her long experience and giving him space',
      'Saying that he seems quiet, and asking how he is',
    ],
    correctIndex: 3,
    explanation:
      'Being mindful of someone means holding your guesses lightly, however well you know them. Asking why he is annoyed sounds open, but it has already decided what he feels.',
  },
  {
    id: 'secret-let-slip',
    module: 'interpersonal',
    skillId: 'making-repairs',
    scenario:
      'Kieran passed on something that a friend had told him in confidence, and she has found out. Which apology is the best start to a repair?',
    options: [
      '"I\'m sorry I told your secret. What would help?"',
      '"I\'m sorry. I only did it because I was worried for you."',
      '"I\'m truly sorry if you felt hurt by what was said."',
      '"I\'m an awful friend, and I can\'t forgive myself."',
    ],
    correctIndex: 0,
    explanation:
      'A repair names what you did and turns towards putting it right. An "if" or a reason hands some of the blame away, and attacking yourself leaves the hurt person having to comfort you.',
  },
  {
    id: 'apology-not-yet-accepted',
    module: 'interpersonal',
    skillId: 'making-repairs',
    scenario:
      'Bianca has apologised sincerely for cancelling on her sister again and again. Her sister says, "Thanks, but I need some time." What continues the repair?',
    options: [
      'Sending a generous present to show she means it',
      'Giving her room, and keeping the next promise',
      'Checking in each day, and saying sorry again',
      'Explaining how much the distance is hurting her',
    ],
    correctIndex: 1,
    explanation:
      "A repair is finished by changed behaviour, at the other person's pace. Repeated apologies and gifts can become pressure to forgive, and they do not mend what was damaged, which was reliability.",
  },
  {
    id: 'calls-after-midnight',
    module: 'interpersonal',
    skillId: 'observing-limits',
    scenario:
      'A friend rings Miguel after midnight several times a week to talk about work. It is not an emergency. He cares about her, but has begun to dread the phone. What would observing his limits be?',
    options: [
      '"It isn\'t healthy for you to lean on me so much."',
      '"I can\'t talk after ten. Can we speak earlier?"',
      '"Ring whenever you need to. I\'ll manage."',
      '"Sorry I missed you. My phone\'s been playing up."',
    ],
    correctIndex: 1,
    explanation:
      'A limit is a fact about what you can give, and it is best said as your own, before resentment builds. Telling her what is healthy turns his need into her fault.',
  },
  {
    id: 'less-to-give-this-month',
    module: 'interpersonal',
    skillId: 'observing-limits',
    scenario:
      "Sandra usually enjoys minding her grandchildren three days a week. Since a bout of illness it has been too much, but she feels that she can't go back on what she agreed. What does DBT say about limits?",
    options: [
      'They may shift as her life changes',
      'They are for when someone has treated her badly',
      'They should match what most grandparents would do',
      'They work by being clear and staying the same',
    ],
    correctIndex: 0,
    explanation:
      'Limits are personal, and they move with health, energy and whatever else life holds. Nobody has to be at fault for Sandra to reach hers. Saying so early protects the relationship better than struggling on for the sake of consistency.',
  },
  {
    id: 'ending-it-mid-row',
    module: 'interpersonal',
    skillId: 'ending-relationships',
    scenario:
      'In the middle of their first serious row, Jasper wants to end a good friendship of eight years on the spot. He is in no danger. What would DBT suggest?',
    options: [
      'Say it now, while he has the courage to be honest',
      'Let it fade by slowly answering fewer messages',
      'Rule it out, because they have been friends so long',
      "Decide once he's calm, after seeing if it can be mended",
    ],
    correctIndex: 3,
    explanation:
      'Endings are best decided in Wise Mind, and a valued relationship is usually worth some problem solving first. What feels like courage in a row is often anger. If he still wants to end it later, he can say so clearly.',
  },
  {
    id: 'afraid-to-say-its-over',
    module: 'interpersonal',
    skillId: 'ending-relationships',
    scenario:
      'Carmen has decided to leave a partner who controls her money and has frightened her before. She is wondering how to tell him. What should come first?',
    options: [
      'A talk in which she validates his feelings about it',
      'A well-rehearsed DEAR MAN, said to him in private',
      'A clear warning, so that he has a chance to change',
      'A safety plan, made with a domestic abuse service',
    ],
    correctIndex: 3,
    explanation:
      'Where someone may hurt you, safety comes before any conversation skill, because leaving can be the riskiest time. A talk or a warning could put Carmen in more danger, and she owes him neither. Specialist services can help her plan, and emergency services are there if she is in danger now.',
  },
  {
    id: 'teenager-finally-washes-up',
    module: 'interpersonal',
    skillId: 'reinforcing-change',
    scenario:
      "After weeks of being asked, Pam's son washes up without a reminder, but leaves one pan. She would like him to do it again. What is most likely to bring that about?",
    options: [
      'Treating him at the end of the month',
      'Thanking him there and then',
      'Praising him, then pointing out the pan',
      "Joking that it's about time",
    ],
    correctIndex: 1,
    explanation:
      'Behaviour grows when something pleasant follows it straight away, and steps in the right direction count. Praise with a correction attached can feel like a telling-off, and a distant reward is hard to connect with the deed.',
  },
];

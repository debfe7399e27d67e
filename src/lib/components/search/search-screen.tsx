import { useEffect, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import BackButton from "@/src/lib/components/back-button";
import HeaderRow from "@/src/lib/components/header-row";
import Screen from "@/src/lib/components/screen";
import { getSearchIndex, searchContent } from "@/src/lib/data/search-index";
import { isBlankQuery } from "@/src/lib/rules/search";
import NoResults from "./no-results";
import Phrasebook from "./phrasebook";
import ResultList from "./result-list";
import SearchField from "./search-field";

/** The index is built after the screen's transition and before the first keystroke. */
const INDEX_BUILD_DELAY_MS = 400;

type BodyProps = { query: string; onSearch: (query: string) => void };

function SearchBody({ query, onSearch }: BodyProps): ReactNode {
  if (isBlankQuery(query)) return <Phrasebook />;
  const results = searchContent(query);
  if (results.length === 0) return <NoResults onSearch={onSearch} />;
  return <ResultList query={query} results={results} />;
}

export default function SearchScreen(): ReactNode {
  const [query, setQuery] = useState("");

  useEffect(() => {
    const timer = setTimeout(getSearchIndex, INDEX_BUILD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen hasBottomInset={false}>
      <HeaderRow>
        <BackButton />
        <SearchField query={query} onChange={setQuery} />
      </HeaderRow>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <SearchBody query={query} onSearch={setQuery} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingTop: 4 },
});
